from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request, Response
from starlette.datastructures import UploadFile

from murmo.accounts.dependencies import CurrentCaller
from murmo.core.dependencies import CurrentContext, CurrentTransaction
from murmo.core.errors import InvalidInputError, NotFoundError
from murmo.core.schemas import Page
from murmo.engines.languages import LANGUAGES
from murmo.friendships.people import get_person, list_people
from murmo.friendships.schemas import PersonResponse
from murmo.media.images import MAX_IMAGE_BYTES, create_avatar
from murmo.profiles import queries, service
from murmo.profiles.models import Profile
from murmo.profiles.schemas import (
    Handle,
    HandleAvailabilityResponse,
    LanguageResponse,
    PeopleQuery,
    ProfileRequest,
    ProfileResponse,
)
from murmo.profiles.search import search_user_ids

router = APIRouter(tags=["profiles"])

AVATAR_FORM_SCHEMA = {
    "type": "object",
    "required": ["image"],
    "properties": {"image": {"type": "string", "format": "binary"}},
}


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/profile")
async def get_profile(caller: CurrentCaller, transaction: CurrentTransaction) -> ProfileResponse:
    profile = await queries.get_own_profile(transaction, caller.account_id)
    return ProfileResponse.model_validate(profile)


@router.put("/profile")
async def save_profile(
    caller: CurrentCaller, transaction: CurrentTransaction, body: ProfileRequest
) -> ProfileResponse:
    profile = await service.save_profile(transaction, caller.account_id, body)
    return ProfileResponse.model_validate(profile)


@router.get("/profile/handle-availability")
async def check_handle(
    caller: CurrentCaller, transaction: CurrentTransaction, handle: Annotated[Handle, Query()]
) -> HandleAvailabilityResponse:
    available = await service.is_handle_available(transaction, handle, account_id=caller.account_id)
    return HandleAvailabilityResponse(handle=handle, available=available)


@router.put(
    "/profile/avatar",
    max_body_size=MAX_IMAGE_BYTES,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": AVATAR_FORM_SCHEMA}},
        }
    },
)
async def upload_avatar(
    caller: CurrentCaller, transaction: CurrentTransaction, request: Request
) -> ProfileResponse:
    context = transaction.context
    rate = context.settings.rate_limits.uploads_per_account
    await context.rate_limiter.consume(rate, key=f"uploads:{caller.account_id}")
    # An UploadFile parameter would read the body before the caller is authenticated.
    async with request.form(max_files=1, max_fields=1) as form:
        image = form.get("image")
        if not isinstance(image, UploadFile):
            raise InvalidInputError("image: must be a file in a multipart body")
        async with context.image_conversions.acquire():
            avatar = await create_avatar(image.file)
    profile = await service.set_avatar(transaction, caller.account_id, avatar)
    return ProfileResponse.model_validate(profile)


@router.delete("/profile/avatar")
async def delete_avatar(caller: CurrentCaller, transaction: CurrentTransaction) -> ProfileResponse:
    profile = await service.set_avatar(transaction, caller.account_id, None)
    return ProfileResponse.model_validate(profile)


@router.get("/avatars/{name}", response_class=JpegResponse)
async def get_avatar(
    transaction: CurrentTransaction, name: Annotated[str, Path(pattern=r"^[0-9a-f]{32}\.jpg$")]
) -> Response:
    """Needs no token: the name is unguessable, and changes with the picture."""
    key = f"avatars/{name}"
    if not await queries.is_current_avatar(transaction, key):
        raise NotFoundError(f"Avatar {name} does not exist.")
    response = await transaction.context.files.create_response(key, media_type="image/jpeg")
    response.headers.setdefault("Cache-Control", "private, max-age=31536000, immutable")
    return response


@router.get("/languages")
async def list_languages(context: CurrentContext) -> Page[LanguageResponse]:
    """List the languages that a profile may choose, and what this server's models cover."""
    inference = context.services.inference
    transcription_languages = inference.get_transcription_languages()
    languages = [
        LanguageResponse(
            code=code,
            native_name=native_name,
            can_transcribe=code in transcription_languages,
            can_translate=any(
                inference.can_translate(code, other) and inference.can_translate(other, code)
                for other in LANGUAGES
                if other != code
            ),
        )
        for code, native_name in LANGUAGES.items()
    ]
    return Page(items=languages)


@router.get("/users")
async def search_users(
    caller: CurrentCaller, transaction: CurrentTransaction, q: Annotated[PeopleQuery, Query()]
) -> Page[PersonResponse]:
    """Return the 30 best matches. A query of fewer than 2 characters has none."""
    user_ids = await search_user_ids(transaction, q, viewer_id=caller.account_id)
    return Page(items=await list_people(transaction, user_ids, viewer_id=caller.account_id))


@router.get("/users/by-handle/{handle}")
async def get_user_by_handle(
    caller: CurrentCaller, transaction: CurrentTransaction, handle: Annotated[Handle, Path()]
) -> PersonResponse:
    return await get_person(transaction, Profile.handle == handle, viewer_id=caller.account_id)


@router.get("/users/{id}")
async def get_user(
    caller: CurrentCaller, transaction: CurrentTransaction, id: UUID
) -> PersonResponse:
    """A deleted user is 404."""
    return await get_person(transaction, Profile.id == id, viewer_id=caller.account_id)
