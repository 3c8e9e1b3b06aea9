"""Declarations of the socket events that clients send."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Generic
from uuid import UUID

from murmo.core.context import Context
from murmo.core.schemas import RequestT, ResponseModel


@dataclass(frozen=True)
class SocketCaller:
    account_id: UUID
    session_id: UUID
    socket_id: str


@dataclass(frozen=True)
class SocketHandler(Generic[RequestT]):
    """The client gets `{data: <result of handle>}` or `{error}` as its acknowledgement."""

    name: str
    request_type: type[RequestT]
    response_type: type[ResponseModel] | None
    handle: Callable[[Context, SocketCaller, RequestT], Awaitable[ResponseModel | None]]
