"""Seeds the demo people and conversations, through the services that the API uses."""

import asyncio
import io
import itertools
import shutil
from collections.abc import Sequence
from datetime import time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev import demo_content, demo_history
from dev.clock import AdjustableClock
from dev.demo_content import DemoConversation, DemoLine, DemoPerson
from dev.speech import synthesize_speech
from murmo.accounts.models import Account
from murmo.accounts.sign_in import get_or_create_account
from murmo.conversations.direct import open_direct_conversation
from murmo.conversations.groups import create_group
from murmo.conversations.member_state import mark_read
from murmo.conversations.models import Conversation
from murmo.conversations.schemas import CreateGroupRequest, ReadRequest
from murmo.core.context import Context, Transaction
from murmo.editions.tasks import build_due_editions
from murmo.editions.weeks import DAYS_PER_WEEK, Week
from murmo.friendships.service import accept_request, send_request
from murmo.messages.schemas import SendTextRequest, SendVoiceRequest
from murmo.messages.sending import send_text, send_voice
from murmo.profiles.schemas import ProfileRequest
from murmo.profiles.service import save_profile

UserIds = dict[DemoPerson, UUID]

NOON = time(12)


async def create_people(transaction: Transaction) -> UserIds:
    user_ids: UserIds = {}
    for person in demo_content.PEOPLE:
        user_ids[person] = (await get_or_create_account(transaction, person.email)).id
        request = ProfileRequest(
            handle=person.handle,
            display_name=person.display_name,
            language=person.language,
            time_zone=person.time_zone,
        )
        await save_profile(transaction, user_ids[person], request)
    for first, second in itertools.combinations(demo_content.FRIENDS, 2):
        friendship = await send_request(
            transaction, from_id=user_ids[first], to_id=user_ids[second]
        )
        await accept_request(transaction, friendship.id, user_id=user_ids[second])
    for sender, recipient in demo_content.FRIEND_REQUESTS:
        await send_request(transaction, from_id=user_ids[sender], to_id=user_ids[recipient])
    return user_ids


async def send_line(
    context: Context,
    line: DemoLine,
    *,
    conversation_id: UUID,
    sender_id: UUID,
    parent_id: UUID | None,
) -> UUID:
    fields = {"conversation_id": conversation_id, "client_id": uuid4().hex, "parent_id": parent_id}
    if line.is_spoken and shutil.which("flite"):
        audio_file = io.BytesIO(await asyncio.to_thread(synthesize_speech, line.text))
        voice_request = SendVoiceRequest.model_validate(fields | {"language": "en"})
        return (await send_voice(context, voice_request, audio_file, sender_id=sender_id)).id
    text_request = SendTextRequest.model_validate(
        fields | {"text": line.text, "synthesized": line.is_spoken}
    )
    return (await send_text(context, text_request, sender_id=sender_id)).id


async def create_conversation(
    context: Context, conversation: DemoConversation, user_ids: UserIds
) -> UUID:
    first_id, *other_ids = [user_ids[person] for person in conversation.members]
    async with context.begin() as transaction:
        if conversation.name is None:
            return await open_direct_conversation(transaction, first_id, other_ids[0])
        request = CreateGroupRequest(name=conversation.name, member_ids=other_ids)
        return await create_group(transaction, request, owner_id=first_id)


async def send_lines(
    context: Context, conversation_id: UUID, lines: Sequence[DemoLine], user_ids: UserIds
) -> None:
    previous_id = None
    for line in lines:
        previous_id = await send_line(
            context,
            line,
            conversation_id=conversation_id,
            sender_id=user_ids[line.sender],
            parent_id=previous_id if line.replies_to_previous else None,
        )


async def send_past_weeks(context: Context, clock: AdjustableClock, user_ids: UserIds) -> None:
    """Start at the clock's time, and move it forward a day at a time."""
    group_id = await create_conversation(context, demo_history.GROUP, user_ids)
    for week_index in range(len(demo_history.WEEKS)):
        for day_index in range(DAYS_PER_WEEK):
            lines = demo_history.create_day_lines(week_index, day_index)
            await send_lines(context, group_id, lines, user_ids)
            clock.advance(timedelta(days=1))
    async with context.begin() as transaction:
        group = await transaction.session.get_one(Conversation, group_id)
        request = ReadRequest(conversation_id=group_id, sequence=group.last_sequence)
        for person in demo_history.GROUP.members:
            await mark_read(transaction, request, user_id=user_ids[person])


async def seed_demo_data(context: Context, clock: AdjustableClock) -> None:
    """Do nothing if the database has any account."""
    async with context.begin() as transaction:
        if await transaction.session.scalar(select(Account.id).limit(1)):
            return
        past_day_count = len(demo_history.WEEKS) * DAYS_PER_WEEK
        clock.set_time(Week.containing(clock.get_time(), "UTC").get_instant(-past_day_count, NOON))
        user_ids = await create_people(transaction)
    await send_past_weeks(context, clock, user_ids)
    clock.reset()
    await build_due_editions(context)
    for conversation in demo_content.CONVERSATIONS:
        conversation_id = await create_conversation(context, conversation, user_ids)
        await send_lines(context, conversation_id, conversation.lines, user_ids)


def print_test_logins() -> None:
    print("Test logins. The sign-in code is printed here, not mailed:")
    for person in demo_content.PEOPLE:
        print(f"  {person.email:<20}{person.display_name} ({person.language})", flush=True)
