"""Changes to the caller's own profile."""

import secrets
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from murmo.accounts.locking import lock_account
from murmo.conversations.queries import list_contact_ids
from murmo.core.context import Transaction
from murmo.core.errors import ConflictError, ErrorCode, InvalidInputError
from murmo.editions.schedule import schedule_first_edition
from murmo.friendships.queries import select_requested_ids
from murmo.profiles.events import PROFILE_CHANGED
from murmo.profiles.models import Profile
from murmo.profiles.queries import get_own_profile
from murmo.profiles.schemas import ProfileEvent, ProfileRequest, UserResponse
from murmo.profiles.search import create_search_text, list_bigrams

DEFAULT_TIME_ZONE = "UTC"


async def list_profile_audience(transaction: Transaction, user_id: UUID) -> set[UUID]:
    """The other users whose screens show this profile."""
    contact_ids = await list_contact_ids(transaction, user_id)
    requested_ids = await transaction.session.scalars(select_requested_ids(user_id))
    return {*contact_ids, *requested_ids} - {user_id}


async def announce_profile(transaction: Transaction, profile: Profile, *, is_public: bool) -> None:
    audience = await list_profile_audience(transaction, profile.id) if is_public else set()
    event = ProfileEvent(user_id=profile.id, user=UserResponse.model_validate(profile))
    transaction.emit(PROFILE_CHANGED, event, to={profile.id, *audience})


async def save_profile(
    transaction: Transaction, account_id: UUID, request: ProfileRequest
) -> Profile:
    await lock_account(transaction, account_id)
    profile = await transaction.session.get(Profile, account_id)
    previous_user = UserResponse.model_validate(profile) if profile else None
    if profile is None:
        if not (request.handle and request.display_name and request.language):
            raise InvalidInputError("body: a new profile needs handle, displayName and language")
        profile = Profile(
            id=account_id, time_zone=DEFAULT_TIME_ZONE, created_at=transaction.get_time()
        )
        transaction.session.add(profile)

    for field_name, value in request.model_dump(exclude_none=True).items():
        setattr(profile, field_name, value)
    search_text = create_search_text(handle=profile.handle, display_name=profile.display_name)
    if search_text != profile.search_text:
        profile.search_text = search_text
        profile.search_bigrams = list_bigrams(search_text)
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ConflictError("handle: is taken", code=ErrorCode.HANDLE_TAKEN) from error

    if previous_user is None:
        schedule_first_edition(transaction, profile)
    is_public = UserResponse.model_validate(profile) != previous_user
    await announce_profile(transaction, profile, is_public=is_public)
    return profile


async def is_handle_available(transaction: Transaction, handle: str, *, account_id: UUID) -> bool:
    owner_id = await transaction.session.scalar(select(Profile.id).where(Profile.handle == handle))
    return owner_id in (None, account_id)


async def set_avatar(transaction: Transaction, account_id: UUID, avatar: bytes | None) -> Profile:
    """Replace the avatar with the JPEG in `avatar`, or remove it if that is None."""
    await lock_account(transaction, account_id)
    profile = await get_own_profile(transaction, account_id)
    if profile.avatar_key is not None:
        transaction.delete_file(profile.avatar_key)
    profile.avatar_key = None
    if avatar is not None:
        profile.avatar_key = f"avatars/{secrets.token_hex(16)}.jpg"
        await transaction.context.files.save(profile.avatar_key, avatar)
    await announce_profile(transaction, profile, is_public=True)
    return profile
