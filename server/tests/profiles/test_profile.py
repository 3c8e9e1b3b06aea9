import asyncio
import secrets

import pytest

from tests.support.clients import get_error, parse_response
from tests.support.people import send_request


@pytest.fixture
def handle():
    return f"mira_{secrets.token_hex(4)}"


async def test_new_profile_gets_the_default_settings(server, handle):
    user = await server.create_account()

    await user.call("PUT", "/profile", {"handle": handle, "displayName": "Mira", "language": "pt"})

    profile = await user.call("GET", "/profile")
    assert (profile["id"], profile["language"], profile["timeZone"]) == (user.id, "pt", "UTC")
    assert (profile["autoTranslate"], profile["defaultFilter"]) == (True, "none")


async def test_new_profile_needs_a_handle_name_and_language(server):
    user = await server.create_account()

    response = await user.request("PUT", "/profile", json={"displayName": "Mira"})

    assert get_error(response) == (422, "invalid_input")


async def test_omitted_fields_keep_their_value(ana):
    before = await ana.call("PUT", "/profile", {"autoTranslate": False, "timeZone": "Asia/Tokyo"})

    after = await ana.call("PUT", "/profile", {"defaultFilter": "robot"})

    assert after == before | {"defaultFilter": "robot"}


async def test_typed_handle_and_name_are_normalized(ana, handle):
    body = {"handle": f" @{handle.upper()} ", "displayName": "  Mira \n Kova "}

    profile = await ana.call("PUT", "/profile", body)

    assert (profile["handle"], profile["displayName"]) == (handle, "Mira Kova")


async def test_name_length_counts_visible_characters(ana):
    name = "👨‍👩‍👧‍👦" * 40

    assert (await ana.call("PUT", "/profile", {"displayName": name}))["displayName"] == name


@pytest.mark.parametrize(
    "body",
    [
        {"handle": "ab"},
        {"handle": "a" * 21},
        {"handle": "mira k"},
        {"handle": "mïra"},
        {"displayName": "M"},
        {"displayName": "M" * 41},
        {"displayName": "\u200b\u200b\u200b"},
        {"displayName": "Mi\x00ra"},
        {"language": "xx"},
        {"timeZone": "Europe"},
        {"defaultFilter": "alien"},
    ],
)
async def test_invalid_field_is_refused_by_name(ana, body):
    response = await ana.request("PUT", "/profile", json=body)

    assert get_error(response) == (422, "invalid_input")
    assert next(iter(body)) in response.json()["message"]


async def test_one_of_two_concurrent_claims_gets_a_handle(ana, ben, handle):
    responses = await asyncio.gather(
        *(user.request("PUT", "/profile", json={"handle": handle}) for user in (ana, ben))
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "handle_taken")]


async def test_repeated_first_save_succeeds(server, handle):
    user = await server.create_account()
    body = {"handle": handle, "displayName": "Mira", "language": "en"}

    first, second = await asyncio.gather(*(user.call("PUT", "/profile", body) for _ in range(2)))

    assert first == second


async def test_handle_is_available_unless_another_user_has_it(ana, ben, handle):
    results = [
        await ana.call("GET", "/profile/handle-availability", handle=f"@{candidate.upper()}")
        for candidate in (handle, ana.handle, ben.handle)
    ]

    assert [result["available"] for result in results] == [True, True, False]


async def test_other_users_see_no_settings(ana, ben):
    person = await ben.call("GET", f"/users/by-handle/@{ana.handle.upper()}")

    assert person["id"] == ana.id
    assert not {"email", "timeZone", "autoTranslate", "readReceipts"} & person.keys()


async def test_new_name_reaches_everyone_who_shows_it(ana, ben, cleo):
    await send_request(ana, ben)
    devices = [await user.connect() for user in (ana, ben, cleo)]

    await ana.call("PUT", "/profile", {"displayName": "Ana Silva"})

    for device in devices:
        event = await device.wait_for_event("profile:changed", userId=ana.id)
        assert event["user"]["displayName"] == "Ana Silva"


async def test_changed_setting_reaches_only_own_devices(ana, cleo):
    own_device, friend_device = await ana.connect(), await cleo.connect()

    await ana.call("PUT", "/profile", {"notifyCalls": False})

    await own_device.wait_for_event("profile:changed")
    await friend_device.flush()
    assert friend_device.events == []


async def test_languages_report_what_the_models_cover(server, monkeypatch):
    monkeypatch.setattr(server.inference, "can_translate", lambda *pair: set(pair) == {"en", "pt"})

    items = parse_response(await server.http.get("/languages"))["items"]

    assert {item["code"]: item["nativeName"] for item in items}["ja"] == "日本語"
    assert [item["code"] for item in items if item["canTranscribe"]] == ["en", "es"]
    assert [item["code"] for item in items if item["canTranslate"]] == ["en", "pt"]
