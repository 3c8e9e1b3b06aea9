"""A phone as the push gateway sees it."""

from contextlib import asynccontextmanager
from uuid import uuid4

from dev.push_recorder import PushRecorder
from tests.support.waiting import wait_until


class ScriptedPushSender(PushRecorder):
    def __init__(self):
        super().__init__()
        self.invalid_tokens = set()
        self.is_failing = False
        self.failure_count = 0

    async def send(self, deliveries):
        if self.is_failing:
            self.failure_count += 1
            raise ConnectionError("The gateway is unreachable.")
        await super().send(deliveries)
        return [item.token for item in deliveries if item.token in self.invalid_tokens]


class Phone:
    def __init__(self, server, token):
        self.server = server
        self.token = token

    async def list_notifications(self):
        """Return the JSON of all that the phone was sent, once every job has finished."""
        await self.server.wait_for_jobs()
        notifications = self.server.context.services.push_sender.list_notifications(self.token)
        return [notification.model_dump(mode="json") for notification in notifications]

    async def list_bodies(self):
        return [notification["body"] for notification in await self.list_notifications()]


async def register_phone(user, token=None):
    """Earlier notifications finish first, so that the phone gets none of them."""
    await user.server.wait_for_jobs()
    phone = Phone(user.server, token or uuid4().hex)
    await user.call("PUT", "/push-token", {"token": phone.token})
    return phone


@asynccontextmanager
async def fail_deliveries(push_sender):
    """Make the gateway fail within the block, and yield a function that waits for a failure."""
    push_sender.is_failing, push_sender.failure_count = True, 0
    try:
        # The first retry is immediate. The second leaves the test 2 s in which no attempt runs.
        yield lambda: wait_until(lambda: push_sender.failure_count >= 2)
    finally:
        push_sender.is_failing = False


async def mute_conversation(user, conversation_id):
    await user.call("PATCH", f"/conversations/{conversation_id}/preferences", {"muted": True})
