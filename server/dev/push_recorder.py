"""A stand-in for the push gateway."""

from collections import deque
from collections.abc import Sequence

from murmo.core.push import PushDelivery, PushNotification

MAX_DELIVERY_COUNT = 10_000


class PushRecorder:
    """Keeps the latest deliveries."""

    def __init__(self) -> None:
        self._deliveries: deque[PushDelivery] = deque(maxlen=MAX_DELIVERY_COUNT)

    def list_notifications(self, token: str) -> list[PushNotification]:
        return [item.notification for item in self._deliveries if item.token == token]

    async def send(self, deliveries: Sequence[PushDelivery]) -> list[str]:
        self._deliveries.extend(deliveries)
        return []

    async def close(self) -> None:
        self._deliveries.clear()
