"""Two servers and a worker, as production processes that share PostgreSQL, Redis and S3."""

import asyncio
import json
from contextlib import AsyncExitStack
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4

import boto3
import httpx
import pytest

from dev.databases import create_temporary_database
from dev.speech import synthesize_speech
from dev.test_models import install_test_models
from murmo.core.s3_files import S3FileStore
from tests.support.clients import get_error
from tests.support.people import upload_avatar
from tests.support.processes import (
    HOST,
    connect_to_server,
    create_murmo,
    create_redis,
    create_s3,
    read_metrics,
    run_programs,
)
from tests.support.waiting import wait_until

pytestmark = pytest.mark.xdist_group("operations")

BUCKET = "murmo"
AWS_ENVIRONMENT = {
    "AWS_ACCESS_KEY_ID": "test",
    "AWS_SECRET_ACCESS_KEY": "test",
    "AWS_DEFAULT_REGION": "us-east-1",
    "AWS_EC2_METADATA_DISABLED": "true",
}


def create_bucket(endpoint_url):
    session = boto3.Session("test", "test", region_name="us-east-1")
    return session.resource("s3", endpoint_url=endpoint_url).create_bucket(Bucket=BUCKET)


@pytest.fixture(scope="module")
async def cluster(tmp_path_factory):
    directory = tmp_path_factory.mktemp("cluster")
    redis, s3 = create_redis(directory), create_s3(directory)
    s3_url = f"http://{HOST}:{s3.port}"
    async with AsyncExitStack() as stack:
        await stack.enter_async_context(run_programs(redis, s3))
        bucket = create_bucket(s3_url)
        environment = AWS_ENVIRONMENT | {
            "DATABASE_URL": stack.enter_context(create_temporary_database()),
            "MURMO_MODEL_DIRECTORY": str(install_test_models()),
            "MURMO_RATE_LIMITS__REPORTS_PER_ACCOUNT": "1/hour",
            "MURMO_REDIS_URL": f"redis://{HOST}:{redis.port}",
            "MURMO_RUN_WORKER": "false",
            "MURMO_S3_BUCKET": BUCKET,
            "MURMO_S3_ENDPOINT_URL": s3_url,
        }
        first, second, worker = programs = [
            create_murmo(command, log_path=directory / f"{index}.log", environment=environment)
            for index, command in enumerate(["serve", "serve", "worker"])
        ]
        await stack.enter_async_context(run_programs(*programs))
        await wait_until(lambda: "worker_started" in worker.read_log())
        yield SimpleNamespace(
            first=await stack.enter_async_context(connect_to_server(first)),
            second=await stack.enter_async_context(connect_to_server(second)),
            worker=worker,
            programs=programs,
            redis=redis,
            bucket=bucket,
            s3_url=s3_url,
        )


@pytest.fixture
async def server(cluster):
    """The server of Ana and Cleo."""
    yield cluster.first
    await cluster.first.disconnect_devices()
    await cluster.second.disconnect_devices()


@pytest.fixture
async def ben(cluster):
    return await cluster.second.create_user(displayName="Ben")


async def test_a_message_reaches_the_sockets_of_both_servers_once(ana, ben, direct_id):
    ana_phone, ben_phone = await ana.connect(), await ben.connect()

    messages = [await ana.send_text(direct_id)]
    await ben_phone.wait_for_event("message:new", id=messages[0]["id"])
    messages.append(await ben.send_text(direct_id))

    for phone in (ana_phone, ben_phone):
        await phone.wait_for_event("message:new", id=messages[1]["id"])
        assert phone.list_events("message:new") == messages


async def test_the_workers_transcript_reaches_a_socket(ana, ben, direct_id):
    phone = await ben.connect()

    message = await ana.send_voice(direct_id, synthesize_speech("The train leaves the station."))

    update = await phone.wait_for_event("message:update", id=message["id"], transcriptStatus="done")
    assert "train" in update["transcript"].lower()


async def test_a_member_removed_on_another_server_gets_nothing_more(ana, ben, group_id, direct_id):
    phone = await ben.connect()

    await ana.call("DELETE", f"/conversations/{group_id}/members/{ben.id}")
    group_message = await ana.send_text(group_id)

    await phone.wait_for_event("message:new", id=(await ana.send_text(direct_id))["id"])
    await phone.wait_for_event("membership:changed", conversationId=group_id, isMember=False)
    assert group_message not in phone.list_events("message:new")


async def test_signing_out_disconnects_a_socket_of_another_server(cluster, ana):
    phone = await cluster.second.connect(ana.token)

    await ana.call("POST", "/auth/signout")

    await wait_until(lambda: not phone.socket.connected)


async def test_a_call_is_signalled_between_servers(ana, ben, direct_id):
    caller, callee = await ana.connect(), await ben.connect()
    caller_id, callee_id = str(uuid4()), str(uuid4())

    await caller.call(
        "call:start", {"conversationId": direct_id, "video": False, "peerId": caller_id}
    )
    call = {"callId": (await callee.wait_for_event("call:ring"))["callId"]}
    await callee.call("call:join", call | {"peerId": callee_id})
    await caller.wait_for_event("call:state", state="active")
    await callee.call("call:offer", call | {"toPeerId": caller_id, "sdp": "offer"})
    await caller.wait_for_event("call:offer", sdp="offer")
    await caller.call("call:answer", call | {"toPeerId": callee_id, "sdp": "answer"})
    await callee.wait_for_event("call:answer", sdp="answer")
    candidate = {"candidate": "candidate", "sdpMLineIndex": 0}
    await caller.call("call:ice", call | candidate | {"toPeerId": callee_id})
    await callee.wait_for_event("call:ice", fromPeerId=caller_id, **candidate)
    await caller.call("call:end", call | {"peerId": caller_id})

    await callee.wait_for_event("call:state", state="ended")


async def test_servers_share_a_rate_limit(cluster, ana, ben):
    report = {"userId": ben.id, "reason": "spam"}
    await ana.call("POST", "/reports", report)

    ana.server = cluster.second

    assert get_error(await ana.request("POST", "/reports", json=report)) == (429, "rate_limited")


async def test_audio_is_served_from_the_bucket_in_ranges(ana, ben, direct_id):
    path = (await ana.send_voice(direct_id))["audioUrl"]

    whole = await ben.request("GET", path)
    part = await ben.request("GET", path, headers={"Range": "bytes=4-7"})
    beyond = await ben.request("GET", path, headers={"Range": "bytes=99999999-"})

    assert (whole.status_code, whole.headers["content-type"]) == (200, "audio/mp4")
    assert (part.status_code, part.content) == (206, b"ftyp")
    assert part.headers["content-range"] == f"bytes 4-7/{len(whole.content)}"
    assert beyond.status_code == 416


async def test_audio_in_the_bucket_is_served_only_to_members(ana, cleo, direct_id):
    path = (await ana.send_voice(direct_id))["audioUrl"]

    assert get_error(await cleo.request("GET", path)) == (404, "not_found")


async def test_an_avatar_from_the_bucket_keeps_its_headers(ana, ben):
    response = await ben.request("GET", await upload_avatar(ana))

    assert response.headers["content-type"] == "image/jpeg"
    assert "immutable" in response.headers["cache-control"]


async def test_deleting_a_message_deletes_its_object(cluster, ana, direct_id):
    message = await ana.send_voice(direct_id)
    stored_objects = set(cluster.bucket.objects.all())

    await ana.call("DELETE", f"/messages/{message['id']}")

    assert len(stored_objects - set(cluster.bucket.objects.all())) == 1


async def test_only_murmos_objects_are_candidates_for_orphan_removal(cluster, monkeypatch):
    for name, value in AWS_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    store = S3FileStore(BUCKET, endpoint_url=cluster.s3_url)
    for key in ("audio/orphan.m4a", "backups/murmo.dump"):
        await store.save(key, b"content")

    keys = await store.list_keys(modified_before=datetime.now(UTC) + timedelta(hours=1))

    assert "audio/orphan.m4a" in keys
    assert "backups/murmo.dump" not in keys


async def test_metrics_are_served_only_on_their_own_port(cluster, server, ana, direct_id):
    await ana.send_voice(direct_id)
    await server.wait_for_jobs()

    assert 'route="POST /messages",status="200"' in await read_metrics(server.program)
    assert 'job="transcribe_message",result="ok"' in await read_metrics(cluster.worker)
    assert (await server.http.get("/metrics")).status_code == 404


async def test_logs_are_json_without_users_data(cluster, server, ana, ben, direct_id):
    phone = await ana.connect()
    request = {"conversationId": direct_id, "clientId": uuid4().hex, "text": "zebrafish supper"}

    await phone.call("message:send", request)
    await phone.call("zebrafish", request)
    await ben.post_text(direct_id, "zebrafish\x00")
    await ben.call("GET", "/search", q="zebrafish")
    await ben.request("GET", "/users/by-handle/zebrafish")
    await ben.request("GET", "/zebrafish")
    await server.http.post("/auth/code", json={"email": ana.email})
    await server.wait_for_jobs()

    logs = "".join(program.read_log() for program in cluster.programs)
    records = [json.loads(line) for line in logs.splitlines()]
    assert {"request", "mail_failed"} <= {record["event"] for record in records}
    for private_text in ("zebrafish", ana.email, ana.token, ben.token):
        assert private_text not in logs


async def test_messages_are_accepted_while_redis_is_down_and_flow_after_its_restart(
    cluster, server, ana, ben, direct_id
):
    old_phone = await ben.connect()

    await cluster.redis.stop()
    try:
        missed_message = await ana.send_text(direct_id)
        assert (await server.http.get("/ready")).json() == {"redis": "unreachable"}
    finally:
        await cluster.redis.start()

    await wait_until(lambda: not old_phone.socket.connected)
    phone = await ben.connect()
    assert missed_message in await ben.list_messages(direct_id)
    await phone.wait_for_event("message:new", id=(await ana.send_text(direct_id))["id"])


async def test_a_terminated_server_finishes_its_running_requests(cluster, ana, direct_id):
    body = {"conversationId": direct_id, "clientId": uuid4().hex, "text": "Goodbye"}
    program = cluster.first.program

    async def is_refusing_connections():
        try:
            await cluster.first.http.get("/health")
        except httpx.TransportError:
            return True

    async def stream_body_across_shutdown():
        yield b" "
        await ana.call("GET", "/profile")
        program.process.terminate()
        await wait_until(is_refusing_connections)
        yield json.dumps(body).encode()

    response = await ana.request("POST", "/messages", content=stream_body_across_shutdown())
    await asyncio.wait_for(program.process.wait(), 60)
    await program.start()

    assert await ana.list_messages(direct_id) == [response.json()]
