"""The Chats list and a conversation's details, with the users that they name."""

from uuid import UUID

from sqlalchemy import tuple_

from murmo.conversations.models import Conversation, ConversationKind, Membership
from murmo.conversations.queries import (
    IS_HIDDEN,
    create_conversation_response,
    get_conversation,
    select_conversations,
)
from murmo.conversations.schemas import ConversationDetail, ConversationPage, ConversationResponse
from murmo.core.context import Transaction
from murmo.core.cursors import decode_cursor, encode_cursor
from murmo.messages.enrichment import queue_history_translations
from murmo.messages.history import collect_user_ids
from murmo.profiles.queries import get_own_profile, list_users

PINNED_CURSOR_PREFIX = "pinned_"


def create_cursor(conversation: ConversationResponse) -> str:
    prefix = PINNED_CURSOR_PREFIX if conversation.pinned else ""
    return prefix + encode_cursor(conversation.last_message_at, conversation.id)


async def list_conversations(
    transaction: Transaction, *, user_id: UUID, cursor: str | None, limit: int
) -> ConversationPage:
    viewer = await get_own_profile(transaction, user_id)
    sort_columns = (Membership.pinned, Conversation.last_message_at, Conversation.id)
    statement = (
        select_conversations()
        .where(Membership.user_id == user_id, ~IS_HIDDEN)
        .order_by(*(column.desc() for column in sort_columns))
        .limit(limit + 1)
    )
    if cursor is not None:
        is_pinned = cursor.startswith(PINNED_CURSOR_PREFIX)
        position = decode_cursor(cursor.removeprefix(PINNED_CURSOR_PREFIX))
        statement = statement.where(tuple_(*sort_columns) < (is_pinned, *position))
    rows = (await transaction.session.execute(statement)).all()

    page_rows = rows[:limit]
    await queue_history_translations(
        transaction, [row.Message for row in page_rows if row.Message], viewer
    )
    items = [create_conversation_response(row) for row in page_rows]
    user_ids = collect_user_ids(item.last_message for item in items if item.last_message)
    user_ids.update(*(item.member_ids for item in items if item.kind is ConversationKind.DIRECT))
    return ConversationPage(
        items=items,
        next_cursor=create_cursor(items[-1]) if len(rows) > limit else None,
        users=await list_users(transaction, user_ids),
    )


async def get_conversation_detail(
    transaction: Transaction, conversation_id: UUID, *, user_id: UUID
) -> ConversationDetail:
    conversation = await get_conversation(transaction, conversation_id, user_id=user_id)
    user_ids = collect_user_ids([conversation.last_message] if conversation.last_message else [])
    users = await list_users(transaction, user_ids.union(conversation.member_ids))
    return ConversationDetail(**dict(conversation), users=users)
