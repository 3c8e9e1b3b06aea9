from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from starlette.datastructures import UploadFile

from murmo.accounts.dependencies import CurrentCaller
from murmo.core.bodies import read_json_body
from murmo.core.dependencies import CurrentContext, CurrentTransaction
from murmo.core.error_handling import parse_request
from murmo.core.errors import InvalidInputError
from murmo.media.audio import AUDIO_MEDIA_TYPE, MAX_UPLOAD_BYTES
from murmo.messages import editing, history, sending
from murmo.messages.schemas import (
    EmotionRequest,
    MessagePage,
    MessagePageQuery,
    MessageResponse,
    ReactionRequest,
    SendTextRequest,
    SendVoiceRequest,
    TranscriptionRequest,
    TranscriptRequest,
)

router = APIRouter(tags=["messages"])

# The route reads its own body, so that it takes two media types and authenticates first.
SEND_REQUEST_BODY = {
    "required": True,
    "content": {
        "application/json": {"schema": {"$ref": "#/components/schemas/SendTextRequest"}},
        "multipart/form-data": {
            "schema": {
                "allOf": [
                    {"$ref": "#/components/schemas/SendVoiceRequest"},
                    {
                        "type": "object",
                        "required": ["audio"],
                        "properties": {"audio": {"type": "string", "format": "binary"}},
                    },
                ]
            }
        },
    },
}


@router.post(
    "/messages", max_body_size=MAX_UPLOAD_BYTES, openapi_extra={"requestBody": SEND_REQUEST_BODY}
)
async def send_message(
    request: Request, caller: CurrentCaller, context: CurrentContext
) -> MessageResponse:
    """Send text as JSON, or a recording as multipart. Repeating a `clientId` sends nothing new."""
    if not request.headers.get("content-type", "").startswith("multipart/form-data"):
        text_request = parse_request(SendTextRequest, await read_json_body(request))
        return await sending.send_text(context, text_request, sender_id=caller.account_id)
    rate = context.settings.rate_limits.uploads_per_account
    await context.rate_limiter.consume(rate, key=f"uploads:{caller.account_id}")
    async with request.form(max_files=1, max_fields=10) as form:
        voice_request = parse_request(SendVoiceRequest, dict(form))
        audio = form.get("audio")
        if not isinstance(audio, UploadFile):
            raise InvalidInputError("audio: must be a file")
        async with context.audio_conversions.acquire():
            return await sending.send_voice(
                context, voice_request, audio.file, sender_id=caller.account_id
            )


@router.get("/conversations/{id}/messages")
async def list_messages(
    id: UUID,
    query: Annotated[MessagePageQuery, Query()],
    caller: CurrentCaller,
    transaction: CurrentTransaction,
) -> MessagePage:
    return await history.list_messages(transaction, id, query, user_id=caller.account_id)


@router.get("/messages/{id}")
async def get_message(
    id: UUID, caller: CurrentCaller, transaction: CurrentTransaction
) -> MessageResponse:
    return await history.read_message(transaction, id, user_id=caller.account_id)


@router.get(
    "/messages/{id}/audio",
    response_class=Response,
    responses={200: {"content": {AUDIO_MEDIA_TYPE: {}}}},
)
async def get_audio(id: UUID, caller: CurrentCaller, transaction: CurrentTransaction) -> Response:
    key = await history.get_audio_key(transaction, id, user_id=caller.account_id)
    return await transaction.context.files.create_response(key, media_type=AUDIO_MEDIA_TYPE)


@router.delete("/messages/{id}")
async def delete_message(
    id: UUID, caller: CurrentCaller, transaction: CurrentTransaction
) -> MessageResponse:
    return await editing.delete_message(transaction, id, user_id=caller.account_id)


@router.post("/messages/{id}/transcription")
async def transcribe_again(
    id: UUID,
    caller: CurrentCaller,
    transaction: CurrentTransaction,
    body: TranscriptionRequest | None = None,
) -> MessageResponse:
    """Retry a failed transcript, or as the sender transcribe the recording in `language`."""
    language = body.language if body else None
    return await editing.transcribe_again(transaction, id, language, user_id=caller.account_id)


@router.put("/messages/{id}/transcript")
async def correct_transcript(
    id: UUID, body: TranscriptRequest, caller: CurrentCaller, transaction: CurrentTransaction
) -> MessageResponse:
    return await editing.correct_transcript(
        transaction, id, body.transcript, user_id=caller.account_id
    )


@router.put("/messages/{id}/emotion")
async def override_emotion(
    id: UUID, body: EmotionRequest, caller: CurrentCaller, transaction: CurrentTransaction
) -> MessageResponse:
    return await editing.override_emotion(transaction, id, body.emotion, user_id=caller.account_id)


@router.put("/messages/{id}/reaction")
async def set_reaction(
    id: UUID, body: ReactionRequest, caller: CurrentCaller, transaction: CurrentTransaction
) -> MessageResponse:
    return await editing.set_reaction(transaction, id, body.emoji, user_id=caller.account_id)


@router.delete("/messages/{id}/reaction")
async def remove_reaction(
    id: UUID, caller: CurrentCaller, transaction: CurrentTransaction
) -> MessageResponse:
    return await editing.set_reaction(transaction, id, None, user_id=caller.account_id)
