"""The data export: a zip archive, streamed while it is read from the database."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from datetime import date
from io import BytesIO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic import BaseModel, RootModel
from sqlalchemy import select

from murmo.accounts.export_schemas import ExportedAccount, ExportedConversation
from murmo.accounts.models import Account
from murmo.conversations.locking import list_members
from murmo.conversations.models import Conversation, Membership
from murmo.core.context import Context, Transaction
from murmo.editions.schemas import EditionResponse
from murmo.editions.service import list_editions
from murmo.friendships.people import list_friend_requests, list_friends
from murmo.messages.access import select_readable_messages
from murmo.messages.models import Message
from murmo.messages.schemas import MessageResponse
from murmo.moderation.blocks import list_blocks
from murmo.profiles.queries import get_own_profile, list_users
from murmo.profiles.schemas import ProfileResponse

MESSAGE_BATCH_SIZE = 200
EDITION_BATCH_SIZE = 50


class ArchiveBuffer(BytesIO):
    """Collects zip output between two chunks of the response."""

    def tell(self) -> int:
        # This makes ZipFile write in streaming mode, which never revisits earlier output.
        raise OSError("The archive is not seekable.")

    def take_chunk(self) -> bytes:
        chunk = self.getvalue()
        self.seek(0)
        self.truncate()
        return chunk


def encode_json(model: BaseModel) -> bytes:
    return model.model_dump_json(indent=2).encode()


async def describe_account(transaction: Transaction, account_id: UUID) -> ExportedAccount:
    account = await transaction.session.get_one(Account, account_id)
    return ExportedAccount(
        email=account.email,
        profile=ProfileResponse.model_validate(await get_own_profile(transaction, account_id)),
        friends=await list_friends(transaction, account_id),
        friend_requests=await list_friend_requests(transaction, account_id),
        blocks=await list_blocks(transaction, account_id),
    )


async def describe_conversation(
    transaction: Transaction, conversation_id: UUID, *, user_id: UUID
) -> ExportedConversation | None:
    """Return None if the user is no longer a member."""
    member_ids = [member.user_id for member in await list_members(transaction, conversation_id)]
    conversation = await transaction.session.get(Conversation, conversation_id)
    if conversation is None or user_id not in member_ids:
        return None
    sender_ids = await transaction.session.scalars(
        select_readable_messages(user_id)
        .where(Message.conversation_id == conversation_id)
        .with_only_columns(Message.sender_id)
        .distinct()
    )
    return ExportedConversation(
        id=conversation.id,
        kind=conversation.kind,
        name=conversation.name,
        member_ids=member_ids,
        users=await list_users(transaction, {*member_ids, *sender_ids}),
    )


class ArchiveWriter:
    """Holds one batch of messages or one file at a time, and no connection between chunks."""

    def __init__(self, context: Context, user_id: UUID) -> None:
        self._context = context
        self._user_id = user_id
        self._buffer = ArchiveBuffer()
        self._archive = ZipFile(self._buffer, "w", ZIP_DEFLATED, compresslevel=1)

    async def stream_archive(self, account: ExportedAccount) -> AsyncIterator[bytes]:
        with self._archive:
            self._archive.writestr("account.json", encode_json(account))
            if account.profile.avatar_url is not None:
                await self._write_file("avatar.jpg", account.profile.avatar_url.removeprefix("/"))
            self._archive.writestr("editions.json", encode_json(await self._read_editions()))
            for conversation_id in await self._list_conversation_ids():
                async for chunk in self._stream_conversation(conversation_id):
                    yield chunk
        yield self._buffer.take_chunk()

    async def _read_editions(self) -> RootModel[list[EditionResponse]]:
        editions: list[EditionResponse] = []
        before: date | None = None
        while True:
            async with self._context.begin() as transaction:
                page = await list_editions(
                    transaction, user_id=self._user_id, before=before, limit=EDITION_BATCH_SIZE
                )
            editions.extend(page.items)
            if page.next_cursor is None:
                return RootModel[list[EditionResponse]](editions)
            before = date.fromisoformat(page.next_cursor)

    async def _list_conversation_ids(self) -> list[UUID]:
        async with self._context.begin() as transaction:
            query = select(Membership.conversation_id).where(Membership.user_id == self._user_id)
            return list(await transaction.session.scalars(query))

    async def _stream_conversation(self, conversation_id: UUID) -> AsyncIterator[bytes]:
        async with self._context.begin() as transaction:
            conversation = await describe_conversation(
                transaction, conversation_id, user_id=self._user_id
            )
        if conversation is None:
            return
        directory = f"conversations/{conversation_id}"
        self._archive.writestr(f"{directory}/conversation.json", encode_json(conversation))

        audio_keys_by_path: dict[str, str] = {}
        with self._archive.open(f"{directory}/messages.json", "w", force_zip64=True) as entry:
            entry.write(b"[")
            separator = b"\n"
            async for messages in self._read_message_batches(conversation_id):
                for message in messages:
                    exported_message = MessageResponse.model_validate(message)
                    if message.audio_key is not None:
                        exported_message.audio_url = f"audio/{message.sequence}.m4a"
                        audio_keys_by_path[exported_message.audio_url] = message.audio_key
                    entry.write(separator + encode_json(exported_message))
                    separator = b",\n"
                yield self._buffer.take_chunk()
            entry.write(b"\n]\n")

        for path, audio_key in audio_keys_by_path.items():
            await self._write_file(f"{directory}/{path}", audio_key)
            yield self._buffer.take_chunk()

    async def _read_message_batches(
        self, conversation_id: UUID
    ) -> AsyncIterator[Sequence[Message]]:
        last_sequence = 0
        while True:
            async with self._context.begin() as transaction:
                result = await transaction.session.scalars(
                    select_readable_messages(self._user_id)
                    .where(Message.conversation_id == conversation_id)
                    .where(Message.sequence > last_sequence)
                    .order_by(Message.sequence)
                    .limit(MESSAGE_BATCH_SIZE)
                )
                messages = result.all()
            if not messages:
                return
            yield messages
            last_sequence = messages[-1].sequence

    async def _write_file(self, path: str, key: str) -> None:
        try:
            content = await self._context.files.read(key)
        except FileNotFoundError:
            # Its message was deleted, or the avatar replaced, during the export.
            return
        await asyncio.to_thread(self._archive.writestr, path, content)
