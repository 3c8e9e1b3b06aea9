"""Account deletion."""

from uuid import UUID

from sqlalchemy import delete, select, union

from murmo.accounts.locking import lock_account
from murmo.accounts.models import AccountSession, SignInCode
from murmo.accounts.sessions import revoke_sessions
from murmo.conversations.locking import find_and_lock_conversation
from murmo.conversations.members import leave_all_conversations
from murmo.conversations.models import Conversation, Membership
from murmo.core.context import Transaction
from murmo.messages.editing import erase_sent_messages
from murmo.messages.models import Message, TranscriptStatus
from murmo.messages.timeline import publish_change
from murmo.messages.transcription import finish_transcription
from murmo.profiles.events import PROFILE_CHANGED
from murmo.profiles.models import Profile
from murmo.profiles.schemas import ProfileEvent
from murmo.profiles.service import list_profile_audience


async def lock_affected_conversations(transaction: Transaction, user_id: UUID) -> None:
    """Take all locks in one order, so that two deletions cannot deadlock."""
    affected_ids = union(
        select(Membership.conversation_id).where(Membership.user_id == user_id),
        select(Message.conversation_id).where(Message.sender_id == user_id),
    )
    await transaction.session.execute(
        select(Conversation.id)
        .where(Conversation.id.in_(affected_ids))
        .order_by(Conversation.id)
        .with_for_update(key_share=True)
    )


async def delete_sent_audio(transaction: Transaction, sender_id: UUID) -> None:
    """The voice messages remain, with their transcripts and without `audio_key`."""
    recordings = select(Message).where(
        Message.sender_id == sender_id, Message.audio_key.is_not(None)
    )
    conversation_ids = await transaction.session.scalars(
        recordings.with_only_columns(Message.conversation_id).distinct()
    )
    for conversation_id in conversation_ids:
        conversation = await find_and_lock_conversation(transaction, conversation_id)
        if conversation is None:
            continue
        for message in await transaction.session.scalars(
            recordings.where(Message.conversation_id == conversation_id)
        ):
            if message.audio_key is not None:
                transaction.delete_file(message.audio_key)
            message.audio_key = None
            if message.transcript_status is TranscriptStatus.PENDING:
                finish_transcription(message, TranscriptStatus.FAILED)
            publish_change(transaction, conversation, message)


async def delete_account(
    transaction: Transaction, account_id: UUID, *, erase_messages: bool
) -> None:
    """Keep only the account's id, as the sender of the messages that remain."""
    account = await lock_account(transaction, account_id)
    # This lock keeps the user from joining a conversation after leaving all of them.
    profile = await transaction.session.get(Profile, account_id, with_for_update=True)
    if profile is not None:
        audience = await list_profile_audience(transaction, account_id)
        await lock_affected_conversations(transaction, account_id)
        if erase_messages:
            await erase_sent_messages(transaction, account_id)
        await leave_all_conversations(transaction, account_id)
        await delete_sent_audio(transaction, account_id)
        if profile.avatar_key is not None:
            transaction.delete_file(profile.avatar_key)
        await transaction.session.execute(delete(Profile).where(Profile.id == account_id))
        transaction.emit(PROFILE_CHANGED, ProfileEvent(user_id=account_id, user=None), to=audience)

    await transaction.session.execute(delete(SignInCode).where(SignInCode.email == account.email))
    await revoke_sessions(transaction.session, AccountSession.account_id == account_id)
    account.email = None
    account.deleted_at = transaction.get_time()
