"""A device that takes part in calls."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, update

from murmo.calls.models import Participant
from murmo.calls.tasks import sweep_calls


def get_data(acknowledgement):
    assert "data" in acknowledgement, acknowledgement
    return acknowledgement["data"]


def get_error_code(acknowledgement):
    return acknowledgement["error"]["code"]


def list_user_ids(call):
    return [participant["userId"] for participant in call["participants"]]


class Phone:
    """The `request_*` methods return the acknowledgement. The others must succeed."""

    def __init__(self, user, device):
        self.user = user
        self.device = device
        self.peer_id = str(uuid4())

    async def request_start(self, conversation_id, *, video=False):
        payload = {"conversationId": conversation_id, "video": video, "peerId": self.peer_id}
        return await self.device.call("call:start", payload)

    async def request_join(self, call):
        return await self.device.call("call:join", {"callId": call["id"], "peerId": self.peer_id})

    async def request_offer(self, call, recipient):
        payload = {"callId": call["id"], "toPeerId": recipient.peer_id, "sdp": "v=0"}
        return await self.device.call("call:offer", payload)

    async def start(self, conversation_id, **options):
        return get_data(await self.request_start(conversation_id, **options))["call"]

    async def join(self, call):
        return get_data(await self.request_join(call))["call"]

    async def update(self, call, **media):
        payload = {"callId": call["id"], "peerId": self.peer_id, **media}
        return get_data(await self.device.call("call:update", payload))

    async def hang_up(self, call):
        get_data(await self.device.call("call:end", {"callId": call["id"], "peerId": self.peer_id}))

    async def decline(self, call):
        get_data(await self.device.call("call:end", {"callId": call["id"]}))

    async def wait_for_state(self, call, **fields):
        return await self.device.wait_for_event("call:state", id=call["id"], **fields)

    async def list_received(self, event_name):
        await self.device.flush()
        return self.device.list_events(event_name)


async def connect_phone(user):
    return Phone(user, await user.connect())


async def list_rings(user):
    return (await user.call("GET", "/calls"))["rings"]


async def get_live_call(user):
    calls = (await user.call("GET", "/calls"))["items"]
    return calls[0] if calls else None


async def advance_time(server, seconds):
    server.clock.advance(timedelta(seconds=seconds))
    await sweep_calls(server.context)


async def expire_lease(server, user):
    """Leases follow the database's clock, which a test cannot advance."""
    async with server.context.begin() as transaction:
        await transaction.session.execute(
            update(Participant)
            .where(Participant.user_id == UUID(user.id))
            .values(lease_expires_at=func.now() - timedelta(seconds=1))
        )
