"""Routes for load balancers and process supervisors."""

from fastapi import APIRouter

router = APIRouter(tags=["operations"])


@router.get("/health")
async def check_health() -> dict[str, str]:
    """The process is serving requests."""
    return {"status": "ok"}
