"""Turns messages into bullets in the viewer's language."""

import asyncio
import re
from collections.abc import Mapping, Sequence
from uuid import UUID

from murmo.core.text import fold_text
from murmo.engines.inference import Inference
from murmo.engines.languages import ENGLISH
from murmo.engines.pipeline import localize_bullets
from murmo.engines.summarization import Candidate, select_bullets
from murmo.messages.models import Message
from murmo.profiles.models import Profile
from murmo.search.indexing import split_terms
from murmo.summaries.schemas import BulletResponse


def create_candidates(messages: Sequence[Message], names: Mapping[UUID, str]) -> list[Candidate]:
    indexes = {message.id: index for index, message in enumerate(messages)}
    return [
        Candidate(
            sender=names.get(message.sender_id, ""),
            text=message.english_content or message.content or "",
            parent_index=indexes.get(message.parent_id) if message.parent_id else None,
        )
        for message in messages
    ]


def mentions_user(text: str, user: Profile) -> bool:
    first_name_terms = split_terms(user.display_name)[:1]
    has_handle = re.search(rf"@{user.handle}\b", fold_text(text), re.ASCII) is not None
    return has_handle or any(term in first_name_terms for term in split_terms(text))


async def create_bullets(
    inference: Inference,
    messages: Sequence[Message],
    *,
    names: Mapping[UUID, str],
    viewer: Profile,
    variant: int,
) -> list[BulletResponse]:
    candidates = create_candidates(messages, names)
    selection = await asyncio.to_thread(
        select_bullets, candidates, viewer=viewer.display_name, variant=variant
    )
    originals = {
        index: message.content
        for index, message in enumerate(messages)
        if message.content and message.source_language == viewer.language != ENGLISH
    }
    bullets = []
    for bullet in await localize_bullets(
        inference, selection, viewer.language, originals=originals
    ):
        message = messages[bullet.message_index]
        is_own_message = message.sender_id == viewer.id
        bullets.append(
            BulletResponse(
                text=bullet.text,
                sender_id=message.sender_id,
                message_id=message.id,
                sequence=message.sequence,
                mentions_viewer=not is_own_message and mentions_user(bullet.text, viewer),
            )
        )
    return bullets
