from murmo.calls.schemas import CallResponse, CallRing, CandidateEvent, DescriptionEvent
from murmo.core.events import ServerEvent

CALL_RING = ServerEvent("call:ring", CallRing)
CALL_STATE = ServerEvent("call:state", CallResponse)
CALL_OFFER = ServerEvent("call:offer", DescriptionEvent)
CALL_ANSWER = ServerEvent("call:answer", DescriptionEvent)
CALL_ICE = ServerEvent("call:ice", CandidateEvent)
