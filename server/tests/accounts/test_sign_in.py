import asyncio
import secrets
from datetime import timedelta

import pytest
from sqlalchemy import select

from murmo.accounts.code_mail import TEMPLATES, render_code_mail
from murmo.accounts.models import SignInCode
from murmo.accounts.sign_in import code_hasher, delete_expired_codes
from murmo.engines.languages import INTERFACE_LANGUAGES
from tests.support.clients import get_error, parse_response
from tests.support.people import request_code, sign_in, submit_code
from tests.support.waiting import wait_until

INVALID_CODE = (422, "invalid_code")


@pytest.fixture
def email():
    return f"mira.{secrets.token_hex(4)}@example.com"


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


async def get_stored_hash(server, email):
    return await server.query_scalar(select(SignInCode.code_hash).where(SignInCode.email == email))


async def test_first_sign_in_creates_an_account_without_a_profile(server, email):
    session = parse_response(await sign_in(server, email))

    headers = {"Authorization": f"Bearer {session['token']}"}
    assert session["exists"] is False
    assert get_error(await server.http.get("/profile", headers=headers)) == (
        404,
        "profile_required",
    )


async def test_later_sign_in_finds_the_account_and_its_profile(server, ana):
    session = parse_response(await sign_in(server, ana.email))

    assert (session["accountId"], session["exists"]) == (ana.id, True)


async def test_known_and_unknown_addresses_get_the_same_answer(server, ana, email):
    known = await server.http.post("/auth/code", json={"email": ana.email})
    unknown = await server.http.post("/auth/code", json={"email": email})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_address_ignores_case_and_surrounding_spaces(server, ana):
    session = parse_response(await sign_in(server, f" {ana.email.title()} "))

    assert session["accountId"] == ana.id


@pytest.mark.parametrize("template", ["{} {}", " {}-{}\n", "\u200e{}\u00a0{}"])
async def test_pasted_code_is_accepted(server, email, template):
    code = await request_code(server, email)

    response = await submit_code(server, email, template.format(code[:3], code[3:]))

    assert response.status_code == 200


async def test_code_in_full_width_digits_is_accepted(server, email):
    code = await request_code(server, email)

    typed_code = code.translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert (await submit_code(server, email, typed_code)).status_code == 200


@pytest.mark.parametrize(
    "address", ["", "mira", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"]
)
async def test_malformed_address_is_refused(server, address):
    response = await server.http.post("/auth/code", json={"email": address})

    assert get_error(response) == (422, "invalid_input")


async def test_code_is_not_stored_in_a_form_that_can_be_guessed_without_the_key(server, email):
    code = await request_code(server, email)

    stored_hash = await get_stored_hash(server, email)

    assert code_hasher.identify(stored_hash) == "argon2"
    assert not code_hasher.verify(code, stored_hash)


async def test_code_works_once_also_under_concurrent_requests(server, email):
    code = await request_code(server, email)

    responses = await asyncio.gather(*(submit_code(server, email, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(server, email, wrong_count, expected_status):
    code = await request_code(server, email)
    attempts = [submit_code(server, email, get_wrong_code(code)) for _ in range(wrong_count)]
    assert {get_error(response) for response in await asyncio.gather(*attempts)} == {INVALID_CODE}

    assert (await submit_code(server, email, code)).status_code == expected_status


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 422)])
async def test_code_lasts_ten_minutes(server, email, minutes, expected_status):
    code = await request_code(server, email)

    server.clock.advance(timedelta(minutes=minutes))

    assert (await submit_code(server, email, code)).status_code == expected_status


async def test_new_code_works_after_the_attempts_of_the_last_are_spent(server, email):
    code = await request_code(server, email)
    for _ in range(5):
        await submit_code(server, email, get_wrong_code(code))

    assert (await sign_in(server, email)).status_code == 200


async def test_code_is_valid_only_for_its_address(server, ana, email):
    code = await request_code(server, email)

    assert get_error(await submit_code(server, ana.email, code)) == INVALID_CODE


async def test_sweep_deletes_only_expired_codes(server, ana, email):
    await request_code(server, email)
    server.clock.advance(timedelta(minutes=11))
    await request_code(server, ana.email)

    await delete_expired_codes(server.context)

    assert await get_stored_hash(server, email) is None
    assert await get_stored_hash(server, ana.email) is not None


@pytest.mark.parametrize("limit_name", ["codes_per_email", "codes_per_address"])
async def test_code_requests_are_rate_limited(server, email, limit_rate, limit_name):
    limit_rate(limit_name, "1/hour")
    await request_code(server, email)

    response = await server.http.post("/auth/code", json={"email": email})

    assert get_error(response) == (429, "rate_limited")


async def test_sign_ins_are_rate_limited(server, email, limit_rate):
    limit_rate("sign_ins_per_address", "1/hour")
    await submit_code(server, email, "123456")

    assert get_error(await submit_code(server, email, "123456")) == (429, "rate_limited")


async def test_sign_out_revokes_only_its_own_session(server, ana):
    other_token = parse_response(await sign_in(server, ana.email))["token"]
    device, other_device = await ana.connect(), await server.connect(other_token)

    await ana.call("POST", "/auth/signout")

    assert (await ana.request("GET", "/profile")).status_code == 401
    await wait_until(lambda: not device.socket.connected)
    await other_device.flush()
    assert other_device.socket.connected


def test_mail_has_a_template_for_each_interface_language():
    assert TEMPLATES.keys() == set(INTERFACE_LANGUAGES)
    assert all("{code}" in text for template in TEMPLATES.values() for text in template)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("pt-BR", "481220 é o seu código do Murmo"),
        ("fi", "481220 is your Murmo code"),
        (None, "481220 is your Murmo code"),
    ],
)
def test_mail_is_in_the_language_of_the_app(language, expected_subject):
    mail = render_code_mail(code="481220", minutes=10, language=language)

    assert mail.subject == expected_subject
