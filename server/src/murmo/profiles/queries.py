"""Profile lookups that other features share."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from murmo.core.context import Transaction
from murmo.core.errors import ErrorCode, NotFoundError
from murmo.profiles.models import Profile
from murmo.profiles.schemas import UserResponse


async def get_own_profile(transaction: Transaction, account_id: UUID) -> Profile:
    profile = await transaction.session.get(Profile, account_id)
    if profile is None:
        raise NotFoundError("The account has no profile yet.", code=ErrorCode.PROFILE_REQUIRED)
    return profile


async def list_users(transaction: Transaction, user_ids: Collection[UUID]) -> list[UserResponse]:
    """Deleted users are absent from the result."""
    if not user_ids:
        return []
    profiles = await transaction.session.scalars(select(Profile).where(Profile.id.in_(user_ids)))
    return [UserResponse.model_validate(profile) for profile in profiles]


async def is_current_avatar(transaction: Transaction, key: str) -> bool:
    owner_id = await transaction.session.scalar(select(Profile.id).where(Profile.avatar_key == key))
    return owner_id is not None
