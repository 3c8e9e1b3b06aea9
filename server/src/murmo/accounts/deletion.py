"""Account deletion.

Locks are taken in one order everywhere: the account, then profiles, then conversations by id,
then the rows that belong to those.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, union

from murmo.accounts.locking import lock_account
from murmo.accounts.models import AccountSession, SignInCode
from murmo.accounts.sessions import revoke_sessions
from murmo.conversations.locking import LockedConversation, find_and_lock_conversation
from murmo.conversations.members import leave_conversation
from murmo.conversations.models import Membership
from murmo.core.context import Transaction
from murmo.messages.editing import erase_reactions, erase_sent_messages
from murmo.messages.enrichment import clear_enrichment
from murmo.messages.models import Message, TranscriptStatus
from murmo.messages.timeline import publish_change
from murmo.messages.transcription import finish_transcription
from murmo.profiles.events import PROFILE_CHANGED
from murmo.profiles.models import Profile
from murmo.profiles.schemas import ProfileEvent
from murmo.profiles.service import list_profile_audience


async def list_affected_conversation_ids(transaction: Transaction, user_id: UUID) -> Sequence[UUID]:
    """Those that the user is in or has written in, in lock order."""
    conversation_ids = await transaction.session.scalars(
        union(
            select(Membership.conversation_id).where(Membership.user_id == user_id),
            select(Message.conversation_id).where(Message.sender_id == user_id),
        )
    )
    return sorted(conversation_ids)


async def delete_sent_audio(
    transaction: Transaction, conversation: LockedConversation, sender_id: UUID
) -> None:
    """The voice messages remain, with their finished transcripts and without `audio_key`."""
    messages = await transaction.session.scalars(
        select(Message).where(
            Message.conversation_id == conversation.row.id,
            Message.sender_id == sender_id,
            Message.audio_key.is_not(None),
        )
    )
    for message in messages:
        if message.audio_key is not None:
            transaction.delete_file(message.audio_key)
        message.audio_key = None
        if message.transcript_status in (TranscriptStatus.PENDING, TranscriptStatus.FAILED):
            # A running job must not publish new words after their sender is deleted.
            clear_enrichment(message)
            finish_transcription(message, TranscriptStatus.FAILED)
        publish_change(transaction, conversation, message)


async def remove_from_conversation(
    transaction: Transaction, conversation_id: UUID, user_id: UUID, *, erase_messages: bool
) -> None:
    conversation = await find_and_lock_conversation(transaction, conversation_id)
    if conversation is None:
        return
    if erase_messages:
        await erase_sent_messages(transaction, conversation, user_id)
    await delete_sent_audio(transaction, conversation, user_id)
    await erase_reactions(transaction, conversation, user_id)
    if user_id in conversation.member_ids:
        await leave_conversation(transaction, conversation, user_id)


async def delete_account(
    transaction: Transaction, account_id: UUID, *, erase_messages: bool
) -> None:
    """Keep only the account's id, as the sender of the messages that remain."""
    account = await lock_account(transaction, account_id)
    # This lock keeps the user from joining a conversation after leaving all of them.
    profile = await transaction.session.get(Profile, account_id, with_for_update=True)
    if profile is not None:
        audience = await list_profile_audience(transaction, account_id)
        for conversation_id in await list_affected_conversation_ids(transaction, account_id):
            await remove_from_conversation(
                transaction, conversation_id, account_id, erase_messages=erase_messages
            )
        if profile.avatar_key is not None:
            transaction.delete_file(profile.avatar_key)
        await transaction.session.execute(delete(Profile).where(Profile.id == account_id))
        transaction.emit(PROFILE_CHANGED, ProfileEvent(user_id=account_id, user=None), to=audience)

    await transaction.session.execute(delete(SignInCode).where(SignInCode.email == account.email))
    await revoke_sessions(transaction.session, AccountSession.account_id == account_id)
    account.email = None
    account.deleted_at = transaction.get_time()
