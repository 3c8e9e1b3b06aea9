from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from murmo.calls.models import CallEndReason, CallState
from murmo.core.schemas import Page, RequestModel, ResponseModel

MAX_SDP_LENGTH = 100_000
MAX_CANDIDATE_LENGTH = 1000


class ParticipantResponse(ResponseModel):
    user_id: UUID
    peer_id: UUID
    muted: bool
    camera_on: bool


class CallResponse(ResponseModel):
    id: UUID
    conversation_id: UUID
    room_name: str
    started_by: UUID
    video: bool
    state: CallState
    end_reason: CallEndReason | None
    revision: int
    started_at: datetime
    ended_at: datetime | None
    duration_seconds: int
    """The time since the call was answered, so that a device needs no synchronized clock."""
    participants: list[ParticipantResponse]
    """Who is in the call now, in order of joining."""
    responded_ids: list[UUID]
    """The users who joined or declined. Their other devices stop ringing."""


class CallRing(ResponseModel):
    call_id: UUID
    conversation_id: UUID
    caller_id: UUID
    caller_name: str
    group_name: str | None
    video: bool
    remaining_ms: int


class LiveCalls(Page[CallResponse]):
    rings: list[CallRing]
    """The calls that ring for the caller now."""


class IceServer(ResponseModel):
    urls: list[str]
    username: str | None = None
    credential: str | None = None


class CallAdmission(ResponseModel):
    call: CallResponse
    ice_servers: list[IceServer]


class CallDeviceRequest(RequestModel):
    peer_id: UUID
    muted: bool = False
    camera_on: bool = False


class StartCallRequest(CallDeviceRequest):
    conversation_id: UUID
    video: bool


class CallParticipationRequest(CallDeviceRequest):
    call_id: UUID


class EndCallRequest(RequestModel):
    call_id: UUID
    peer_id: UUID | None = None
    """The join to end. Without it, the request declines the ring."""


class SignalRequest(RequestModel):
    call_id: UUID
    to_peer_id: UUID


class DescriptionRequest(SignalRequest):
    sdp: Annotated[str, Field(min_length=1, max_length=MAX_SDP_LENGTH)]


class CandidateRequest(SignalRequest):
    candidate: Annotated[str, Field(max_length=MAX_CANDIDATE_LENGTH)]
    sdp_m_line_index: Annotated[int, Field(ge=0, le=255)]


class SignalEvent(ResponseModel):
    call_id: UUID
    from_peer_id: UUID


class DescriptionEvent(SignalEvent):
    sdp: str


class CandidateEvent(SignalEvent):
    candidate: str
    sdp_m_line_index: int
