"""What the other features call. Arguments hold ids and no words: a job reads the current state."""

from uuid import UUID

from murmo.core.context import Transaction
from murmo.core.jobs import ArgumentsT, Job, JobArguments, Queue
from murmo.messages.jobs import get_enrichment_lock


class MessageArguments(JobArguments):
    message_id: UUID

    def get_lock(self) -> str:
        # Jobs with one lock run in order of queueing, so the translations are stored first.
        return get_enrichment_lock(self.message_id)


class FriendshipArguments(JobArguments):
    friendship_id: UUID


class EditionArguments(JobArguments):
    edition_ids: list[UUID]


class CallArguments(JobArguments):
    call_id: UUID
    user_ids: list[UUID]

    def get_lock(self) -> str:
        # A ring must not follow its own missed call.
        return f"notify_call:{self.call_id}"


NOTIFY_MESSAGE = Job("notify_message", MessageArguments)
NOTIFY_FRIEND_REQUEST = Job("notify_friend_request", FriendshipArguments)
NOTIFY_FRIEND_ACCEPTED = Job("notify_friend_accepted", FriendshipArguments)
NOTIFY_EDITIONS = Job("notify_editions", EditionArguments)
NOTIFY_RING = Job("notify_ring", CallArguments)
NOTIFY_MISSED_CALL = Job("notify_missed_call", CallArguments)


async def queue_notification(
    transaction: Transaction, job: Job[ArgumentsT], arguments: ArgumentsT
) -> None:
    """Does nothing on a server without a `PushSender`."""
    if transaction.context.services.push_sender is not None:
        await transaction.enqueue(job, arguments, queue=Queue.PUSH)


async def queue_message_notification(transaction: Transaction, message_id: UUID) -> None:
    await queue_notification(transaction, NOTIFY_MESSAGE, MessageArguments(message_id=message_id))
