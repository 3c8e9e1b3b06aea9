"""Notifications of new Editions."""

from sqlalchemy import select

from murmo.core.context import Transaction
from murmo.core.push import EditionPushData, PushNotification
from murmo.editions.models import Edition
from murmo.notifications.jobs import EditionArguments
from murmo.notifications.texts import get_texts
from murmo.profiles.models import Profile


async def build_edition_notifications(
    transaction: Transaction, arguments: EditionArguments
) -> list[PushNotification]:
    rows = await transaction.session.execute(
        select(Edition.id, Profile.id, Profile.language)
        .join(Profile)
        .where(
            Edition.id.in_(arguments.edition_ids),
            Edition.opened_at.is_(None),
            Profile.notify_editions,
        )
    )
    return [
        PushNotification(
            collapse_id=edition_id,
            recipient_id=user_id,
            title=get_texts(language).edition_title,
            body=get_texts(language).edition_body,
            data=EditionPushData(edition_id=edition_id),
        )
        for edition_id, user_id, language in rows
    ]
