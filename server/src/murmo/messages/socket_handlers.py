from murmo.core.context import Context
from murmo.core.socket_handlers import SocketCaller, SocketHandler
from murmo.messages.schemas import MessageResponse, SendTextRequest
from murmo.messages.sending import send_text


async def send_message(
    context: Context, caller: SocketCaller, request: SendTextRequest
) -> MessageResponse:
    return await send_text(context, request, sender_id=caller.account_id)


SOCKET_HANDLERS = [SocketHandler("message:send", SendTextRequest, MessageResponse, send_message)]
