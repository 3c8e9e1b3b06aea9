"""A signed-in user and their devices, as the server sees the app."""

from uuid import uuid4

import socketio

from tests.support.speech import create_silence, encode_wav
from tests.support.waiting import wait_until


def parse_response(response):
    """Return the JSON of a response that must be a success."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


def get_error(response):
    """Return the status and error code of a response."""
    return response.status_code, response.json().get("code")


class Device:
    """One socket, which records every event that it receives."""

    def __init__(self):
        self.events = []
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.socket.on("*", lambda name, payload: self.events.append((name, payload)))

    async def call(self, event_name, payload):
        """Return the acknowledgement: `{"data": ...}` or `{"error": ...}`."""
        return await self.socket.call(event_name, payload, timeout=30)

    def list_events(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    async def wait_for_event(self, event_name, **fields):
        """Return the first such event whose payload has `fields`."""

        def find_event():
            payloads = self.list_events(event_name)
            return next((item for item in payloads if fields.items() <= item.items()), None)

        return await wait_until(find_event)

    async def flush(self):
        """Return after every event that the server has already sent to this socket."""
        await self.call("unknown", None)


class User:
    def __init__(self, server, *, account_id, email, token):
        self.server = server
        self.id = str(account_id)
        self.email = email
        self.token = token
        self.handle = None

    async def request(self, method, path, *, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return await self.server.http.request(method, path, headers=headers, **options)

    async def call(self, method, path, body=None, **params):
        """Make a request that must succeed, and return its JSON."""
        return parse_response(await self.request(method, path, json=body, params=params or None))

    async def connect(self):
        return await self.server.connect(self.token)

    async def post_text(self, conversation_id, text="Hello there", **fields):
        body = {"conversationId": conversation_id, "clientId": uuid4().hex, "text": text, **fields}
        return await self.request("POST", "/messages", json=body)

    async def send_text(self, conversation_id, text="Hello there", **fields):
        return parse_response(await self.post_text(conversation_id, text, **fields))

    async def post_voice(self, conversation_id, audio=None, **fields):
        audio = encode_wav(create_silence(1.5)) if audio is None else audio
        data = {"conversationId": conversation_id, "clientId": uuid4().hex, **fields}
        return await self.request("POST", "/messages", data=data, files={"audio": ("a", audio)})

    async def send_voice(self, conversation_id, audio=None, **fields):
        return parse_response(await self.post_voice(conversation_id, audio, **fields))

    async def get_conversation(self, conversation_id):
        return await self.call("GET", f"/conversations/{conversation_id}")

    async def list_messages(self, conversation_id, **params):
        page = await self.call("GET", f"/conversations/{conversation_id}/messages", **params)
        return page["items"]

    async def get_message(self, message):
        return await self.call("GET", f"/messages/{message['id']}")
