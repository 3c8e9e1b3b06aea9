"""A real server on a free port, with helpers that set up users and conversations."""

import secrets
from contextlib import asynccontextmanager
from uuid import UUID, uuid4

import httpx
from sqlalchemy import select, text

from dev.clock import AdjustableClock
from dev.embedded_server import serve_on_free_port
from dev.mailbox import Mailbox
from dev.settings import DevelopmentSettings
from murmo.accounts.models import Account
from murmo.accounts.sessions import create_session
from murmo.conversations.direct import get_pair_key
from murmo.conversations.models import Conversation
from murmo.core.context import Services
from murmo.main import create_app
from tests.support.clients import Device, User
from tests.support.waiting import wait_until


class Server:
    def __init__(self, app, url, http, clock):
        self.app = app
        self.url = url
        self.http = http
        self.clock = clock
        self.context = app.state.context
        self.mailbox = self.context.services.mailer
        self.inference = self.context.services.inference
        self.devices = []

    async def create_account(self):
        """Return a signed-in user who has no profile yet."""
        account_id, email = uuid4(), f"{secrets.token_hex(6)}@example.com"
        async with self.context.begin() as transaction:
            account = Account(id=account_id, email=email, created_at=transaction.get_time())
            transaction.session.add(account)
            await transaction.session.flush()
            token = create_session(transaction, account_id=account_id)
        return User(self, account_id=account_id, email=email, token=token)

    async def create_user(self, **profile):
        user = await self.create_account()
        defaults = {
            "handle": f"user_{secrets.token_hex(6)}",
            "displayName": "Test User",
            "language": "en",
            "timeZone": "UTC",
        }
        user.handle = (await user.call("PUT", "/profile", defaults | profile))["handle"]
        return user

    async def make_friends(self, first, second):
        """Return the id of their direct conversation."""
        request = await first.call("POST", "/friendships", {"toId": second.id})
        await second.call("POST", f"/friendships/{request['id']}/accept")
        pair_key = get_pair_key(UUID(first.id), UUID(second.id))
        statement = select(Conversation.id).where(Conversation.pair_key == pair_key)
        return str(await self.query_scalar(statement))

    async def create_friend(self, user, **profile):
        friend = await self.create_user(**profile)
        await self.make_friends(user, friend)
        return friend

    async def create_group(self, owner, *members, name="Lisbon trip"):
        """Return the id of a group of `owner` and their existing friends."""
        body = {"name": name, "memberIds": [member.id for member in members]}
        return (await owner.call("POST", "/conversations", body))["id"]

    async def connect(self, token):
        device = Device()
        self.devices.append(device)
        await device.socket.connect(
            self.url, auth={"token": token}, transports=["websocket"], wait_timeout=30
        )
        return device

    async def disconnect_devices(self):
        while self.devices:
            await self.devices.pop().socket.disconnect()

    async def query_scalar(self, statement):
        async with self.context.begin() as transaction:
            return await transaction.session.scalar(statement)

    async def wait_for_jobs(self):
        """Return when the job queue is empty."""
        statement = text("SELECT count(*) = 0 FROM procrastinate_jobs")
        await wait_until(lambda: self.query_scalar(statement))

    def list_files(self):
        return set(self.context.settings.file_directory.glob("*/*"))


@asynccontextmanager
async def start_server(*, inference, mailer=None, push_sender=None, **settings):
    clock = AdjustableClock()
    services = Services(
        mailer=mailer or Mailbox(),
        inference=inference,
        get_time=clock.get_time,
        push_sender=push_sender,
    )
    app = create_app(DevelopmentSettings(**settings), services)
    async with serve_on_free_port(app) as url, httpx.AsyncClient(base_url=url, timeout=60) as http:
        server = Server(app, url, http, clock)
        try:
            yield server
        finally:
            await server.disconnect_devices()
