"""Removes stored files that no row refers to, which a crash can leave behind."""

from datetime import timedelta

from sqlalchemy import select, union_all

from murmo.core.context import Context, get_system_time
from murmo.core.worker import Sweep
from murmo.messages.models import Message
from murmo.profiles.models import Profile

MIN_ORPHAN_AGE = timedelta(hours=1)
"""A file is stored before its row commits, so a young file may still get one."""
BATCH_SIZE = 1000
KEY_PREFIXES = ("audio/", "avatars/")
"""The directory or bucket may also hold files that the server did not store."""


async def delete_orphaned_files(context: Context) -> None:
    old_keys = await context.files.list_keys(modified_before=get_system_time() - MIN_ORPHAN_AGE)
    keys = [key for key in old_keys if key.startswith(KEY_PREFIXES)]
    for start in range(0, len(keys), BATCH_SIZE):
        batch = keys[start : start + BATCH_SIZE]
        async with context.begin() as transaction:
            referenced_keys = await transaction.session.scalars(
                union_all(
                    select(Message.audio_key).where(Message.audio_key.in_(batch)),
                    select(Profile.avatar_key).where(Profile.avatar_key.in_(batch)),
                )
            )
            for key in set(batch) - set(referenced_keys):
                transaction.delete_file(key)


SWEEPS = [Sweep(delete_orphaned_files, timedelta(hours=6))]
