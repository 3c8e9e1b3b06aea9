from typing import Any

from murmo.conversations import member_state
from murmo.conversations.schemas import ActivityRequest, ConversationResponse, ReadRequest
from murmo.core.context import Context
from murmo.core.socket_handlers import SocketCaller, SocketHandler


async def mark_read(
    context: Context, caller: SocketCaller, request: ReadRequest
) -> ConversationResponse:
    async with context.begin() as transaction:
        return await member_state.mark_read(transaction, request, user_id=caller.account_id)


async def report_activity(context: Context, caller: SocketCaller, request: ActivityRequest) -> None:
    async with context.begin() as transaction:
        await member_state.report_activity(transaction, request, user_id=caller.account_id)


SOCKET_HANDLERS: list[SocketHandler[Any]] = [
    SocketHandler("conversation:read", ReadRequest, ConversationResponse, mark_read),
    SocketHandler("conversation:activity", ActivityRequest, None, report_activity),
]
