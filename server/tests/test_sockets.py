import pytest
import socketio

from murmo.core.events import ServerEvent
from murmo.core.schemas import ResponseModel


@pytest.mark.parametrize("token", ["not-a-token", None, 7])
async def test_a_handshake_without_a_valid_token_is_refused(server, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await server.connect(token)


async def test_an_invalid_payload_is_acknowledged_with_the_field_at_fault(ana):
    acknowledgement = await (await ana.connect()).call("message:send", {"text": "Hello"})

    assert acknowledgement["error"]["code"] == "invalid_input"
    assert acknowledgement["error"]["message"].startswith("conversationId")


async def test_an_event_for_no_recipient_reaches_nobody(server, ana):
    device = await ana.connect()

    await server.context.events.publish(ServerEvent("test", ResponseModel), ResponseModel(), to=[])

    await device.flush()
    assert device.events == []
