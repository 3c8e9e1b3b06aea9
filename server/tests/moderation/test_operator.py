import asyncio
import re
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from murmo.commands import accounts, reports
from tests.support.clients import get_error
from tests.support.people import list_requests, send_request, sign_in
from tests.support.waiting import wait_until


@pytest.fixture
def run_command(server, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", server.context.settings.database_url)

    async def run(module, *arguments, expected_exit_code=0):
        result = await asyncio.to_thread(CliRunner().invoke, module.app, arguments)
        assert result.exit_code == expected_exit_code, result.exception
        return result.output

    return run


@pytest.fixture
def find_report(run_command):
    """Returns the listed report about a user, or None."""

    async def find(user, *options):
        records = (await run_command(reports, "list", *options)).split("\n\n")
        return next((item for item in records if f"Reported      @{user.handle}" in item), None)

    return find


async def test_reported_message_is_listed_with_its_words(ana, ben, direct_id, find_report):
    message = await ana.send_text(direct_id, "Buy cheap watches")

    await ben.call("POST", "/reports", {"messageId": message["id"], "reason": "spam"})

    report = await find_report(ana)
    assert all(text in report for text in [ben.handle, "spam", "Buy cheap watches"])


async def test_deleted_message_leaves_no_words_in_its_report(ana, ben, direct_id, find_report):
    message = await ana.send_text(direct_id, "Buy cheap watches")
    await ben.call("POST", "/reports", {"messageId": message["id"], "reason": "spam"})

    await ana.call("DELETE", f"/messages/{message['id']}")

    assert "watches" not in await find_report(ana)


async def test_control_characters_are_printed_as_text(ana, ben, find_report):
    body = {"userId": ana.id, "reason": "other", "comment": "one\ntwo \x1b[2J"}

    await ben.call("POST", "/reports", body)

    assert r"one\ntwo \x1b[2J" in await find_report(ana)


async def test_resolved_report_is_listed_only_on_request(ana, ben, run_command, find_report):
    await ben.call("POST", "/reports", {"userId": ana.id, "reason": "harassment"})
    report_id = re.match(r"Report +(\S+)", await find_report(ana))[1]

    await run_command(reports, "resolve", report_id)

    assert await find_report(ana) is None
    assert report_id in await find_report(ana, "--all")


async def test_report_needs_a_subject(ana):
    response = await ana.request("POST", "/reports", json={"reason": "spam"})

    assert get_error(response) == (422, "invalid_input")


async def test_report_of_an_unknown_user_is_refused(ana):
    response = await ana.request(
        "POST", "/reports", json={"userId": str(uuid4()), "reason": "spam"}
    )

    assert get_error(response) == (404, "not_found")


async def test_account_is_listed_by_id_email_or_handle(ana, ben, run_command):
    await ben.call("POST", "/reports", {"userId": ana.id, "reason": "spam"})

    for identifier in [ana.id, ana.email.upper(), f"@{ana.handle}"]:
        output = await run_command(accounts, "list", identifier)
        assert re.findall(r"(?:Account|Open reports) +(\S+)", output) == [ana.id, "1"]


async def test_suspension_ends_sessions_and_sockets(ana, run_command):
    device = await ana.connect()

    await run_command(accounts, "suspend", ana.handle)

    assert (await ana.request("GET", "/profile")).status_code == 401
    await wait_until(lambda: not device.socket.connected)


async def test_sign_in_is_refused_until_the_account_is_restored(server, ana, run_command):
    await run_command(accounts, "suspend", ana.handle)
    assert get_error(await sign_in(server, ana.email)) == (403, "account_suspended")

    await run_command(accounts, "restore", ana.handle)

    assert (await sign_in(server, ana.email)).status_code == 200


async def test_suspended_account_is_hidden_from_search(ana, ben, run_command):
    await run_command(accounts, "suspend", ana.handle)

    assert (await ben.call("GET", "/users", q=ana.handle))["items"] == []


async def test_unknown_account_is_named_in_the_error(run_command):
    output = await run_command(accounts, "suspend", "nobody_here", expected_exit_code=1)

    assert "'nobody_here'" in output


async def test_suspension_cancels_pending_friend_requests(ana, ben, run_command):
    await send_request(ana, ben)

    await run_command(accounts, "suspend", ana.handle)

    assert await list_requests(ben) == []


async def test_reported_message_is_also_listed_in_english(server, ana, ben, direct_id, find_report):
    message = await ana.send_voice(direct_id, language="es")
    await server.wait_for_jobs()

    await ben.call("POST", "/reports", {"messageId": message["id"], "reason": "spam"})

    assert f"[en] {server.inference.transcript}" in await find_report(ana)
