"""Routes that only the development entry has."""

from fastapi import APIRouter
from pydantic import AwareDatetime

from dev.clock import AdjustableClock
from dev.mailbox import Mailbox
from dev.push_recorder import PushRecorder
from murmo import features
from murmo.core.dependencies import CurrentContext
from murmo.core.errors import NotFoundError
from murmo.core.push import PushNotification
from murmo.core.schemas import RequestModel


class ClockRequest(RequestModel):
    time: AwareDatetime | None


def create_development_router(
    mailbox: Mailbox, clock: AdjustableClock, push_recorder: PushRecorder
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mailbox")
    async def read_code(email: str) -> dict[str, str]:
        code = mailbox.codes_by_email.get(email.strip().lower())
        if code is None:
            raise NotFoundError(f"No code was sent to {email}.")
        return {"code": code}

    @router.get("/push")
    async def list_notifications(token: str) -> list[PushNotification]:
        """List what was sent to a push token, oldest first. Needs the `--push` option."""
        return push_recorder.list_notifications(token)

    @router.put("/clock", status_code=204)
    async def set_clock(body: ClockRequest, context: CurrentContext) -> None:
        """Set the server's time, or return to the system's with null, and run every sweep."""
        if body.time is None:
            clock.reset()
        else:
            clock.set_time(body.time)
        for sweep in features.SWEEPS:
            await sweep.run(context)

    return router
