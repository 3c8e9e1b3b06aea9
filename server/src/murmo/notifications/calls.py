"""Notifications of ringing and missed calls."""

from math import ceil
from typing import Literal
from uuid import UUID

from murmo.calls.models import Call, ParticipantState
from murmo.core.context import Transaction
from murmo.core.push import DEFAULT_TTL_SECONDS, CallPushData, PushNotification
from murmo.notifications.jobs import CallArguments
from murmo.notifications.members import find_title, list_recipients
from murmo.notifications.texts import get_texts
from murmo.profiles.models import Profile


def get_call_body(data: CallPushData, recipient: Profile) -> str:
    texts = get_texts(recipient.language)
    if data.kind == "call":
        return texts.incoming_video_call if data.video else texts.incoming_call
    return texts.missed_video_call if data.video else texts.missed_call


async def build_call_notifications(
    transaction: Transaction,
    call: Call,
    user_ids: list[UUID],
    *,
    kind: Literal["call", "missed_call"],
    ttl_seconds: int = DEFAULT_TTL_SECONDS,
) -> list[PushNotification]:
    ids = {"conversation_id": call.conversation_id, "sender_id": call.started_by}
    title = await find_title(transaction, **ids)
    if title is None:
        return []
    recipients = await list_recipients(
        transaction, Profile.notify_calls, Profile.id.in_(user_ids), **ids
    )
    data = CallPushData(kind=kind, call_id=call.id, video=call.video, **ids)
    return [
        PushNotification(
            collapse_id=call.id,
            recipient_id=recipient.id,
            title=title,
            body=get_call_body(data, recipient),
            ttl_seconds=ttl_seconds,
            data=data,
        )
        for recipient in recipients
    ]


def filter_participants(call: Call, user_ids: list[UUID], *states: ParticipantState) -> list[UUID]:
    return [row.user_id for row in call.list_participants(*states) if row.user_id in user_ids]


async def build_ring_notifications(
    transaction: Transaction, arguments: CallArguments
) -> list[PushNotification]:
    call = await transaction.session.get(Call, arguments.call_id)
    if call is None:
        return []
    ttl_seconds = ceil((call.ring_expires_at - transaction.get_time()).total_seconds())
    if ttl_seconds <= 0:
        return []
    user_ids = filter_participants(call, arguments.user_ids, ParticipantState.RINGING)
    return await build_call_notifications(
        transaction, call, user_ids, kind="call", ttl_seconds=ttl_seconds
    )


async def build_missed_call_notifications(
    transaction: Transaction, arguments: CallArguments
) -> list[PushNotification]:
    call = await transaction.session.get(Call, arguments.call_id)
    if call is None:
        return []
    user_ids = filter_participants(
        call, arguments.user_ids, ParticipantState.MISSED, ParticipantState.BUSY
    )
    return await build_call_notifications(transaction, call, user_ids, kind="missed_call")
