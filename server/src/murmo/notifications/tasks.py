"""Sends queued notifications. Every attempt decides anew who is notified."""

from collections.abc import Awaitable, Callable
from typing import Any

from murmo.core.context import Context, Transaction
from murmo.core.jobs import ArgumentsT, Job
from murmo.core.push import PushNotification
from murmo.core.worker import JobHandler
from murmo.notifications import calls, editions, friendships, jobs, messages
from murmo.notifications.tokens import create_deliveries, delete_tokens


def create_handler(
    job: Job[ArgumentsT],
    build_notifications: Callable[[Transaction, ArgumentsT], Awaitable[list[PushNotification]]],
) -> JobHandler[ArgumentsT]:
    async def send_notifications(context: Context, arguments: ArgumentsT) -> None:
        push_sender = context.services.push_sender
        if push_sender is None:
            return
        async with context.begin() as transaction:
            notifications = await build_notifications(transaction, arguments)
            deliveries = await create_deliveries(transaction, notifications)
        # No database connection is held while the sender waits for the network.
        if deliveries and (invalid_tokens := await push_sender.send(deliveries)):
            async with context.begin() as transaction:
                await delete_tokens(transaction, invalid_tokens)

    return JobHandler(job, send_notifications)


JOB_HANDLERS: list[JobHandler[Any]] = [
    create_handler(jobs.NOTIFY_MESSAGE, messages.build_message_notifications),
    create_handler(jobs.NOTIFY_FRIEND_REQUEST, friendships.build_request_notifications),
    create_handler(jobs.NOTIFY_FRIEND_ACCEPTED, friendships.build_acceptance_notifications),
    create_handler(jobs.NOTIFY_EDITIONS, editions.build_edition_notifications),
    create_handler(jobs.NOTIFY_RING, calls.build_ring_notifications),
    create_handler(jobs.NOTIFY_MISSED_CALL, calls.build_missed_call_notifications),
]
