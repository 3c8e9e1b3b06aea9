from functools import partial
from typing import Any

from murmo.calls import service
from murmo.calls.events import CALL_ANSWER, CALL_ICE, CALL_OFFER
from murmo.calls.ice_servers import list_ice_servers
from murmo.calls.models import Call
from murmo.calls.schemas import (
    CallAdmission,
    CallParticipationRequest,
    CallResponse,
    CandidateRequest,
    DescriptionRequest,
    EndCallRequest,
    StartCallRequest,
)
from murmo.calls.signalling import relay_signal
from murmo.core.context import Context
from murmo.core.socket_handlers import SocketCaller, SocketHandler


def create_admission(context: Context, caller: SocketCaller, call: CallResponse) -> CallAdmission:
    servers = list_ice_servers(context.settings, caller.account_id, context.services.get_time())
    return CallAdmission(call=call, ice_servers=servers)


async def start_call(
    context: Context, caller: SocketCaller, request: StartCallRequest
) -> CallAdmission:
    # Two transactions, because holding two conversation locks could deadlock.
    async with context.begin() as transaction:
        is_target = Call.conversation_id == request.conversation_id
        await service.leave_abandoned_call(transaction, caller, is_target=is_target)
    async with context.begin() as transaction:
        call = await service.start_call(transaction, request, caller)
    return create_admission(context, caller, call)


async def join_call(
    context: Context, caller: SocketCaller, request: CallParticipationRequest
) -> CallAdmission:
    async with context.begin() as transaction:
        is_target = Call.id == request.call_id
        await service.leave_abandoned_call(transaction, caller, is_target=is_target)
    async with context.begin() as transaction:
        call = await service.join_call(transaction, request, caller)
    return create_admission(context, caller, call)


async def update_device(
    context: Context, caller: SocketCaller, request: CallParticipationRequest
) -> CallResponse:
    async with context.begin() as transaction:
        return await service.update_device(transaction, request, caller)


async def end_participation(
    context: Context, caller: SocketCaller, request: EndCallRequest
) -> None:
    async with context.begin() as transaction:
        await service.end_participation(transaction, request, caller.account_id)


SOCKET_HANDLERS: list[SocketHandler[Any]] = [
    SocketHandler("call:start", StartCallRequest, CallAdmission, start_call),
    SocketHandler("call:join", CallParticipationRequest, CallAdmission, join_call),
    SocketHandler("call:update", CallParticipationRequest, CallResponse, update_device),
    SocketHandler("call:end", EndCallRequest, None, end_participation),
    SocketHandler("call:offer", DescriptionRequest, None, partial(relay_signal, CALL_OFFER)),
    SocketHandler("call:answer", DescriptionRequest, None, partial(relay_signal, CALL_ANSWER)),
    SocketHandler("call:ice", CandidateRequest, None, partial(relay_signal, CALL_ICE)),
]
