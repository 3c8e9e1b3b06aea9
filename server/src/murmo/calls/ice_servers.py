"""The STUN and TURN servers that a participant may use."""

import base64
import hmac
from datetime import datetime, timedelta
from uuid import UUID

from murmo.calls.schemas import IceServer
from murmo.core.settings import Settings

CREDENTIAL_LIFETIME = timedelta(hours=12)
"""Longer than a call, because an ICE restart allocates a new relay with the same credential."""


def list_ice_servers(settings: Settings, user_id: UUID, now: datetime) -> list[IceServer]:
    """TURN credentials follow coturn's `use-auth-secret` scheme."""
    servers = [IceServer(urls=settings.stun_urls)] if settings.stun_urls else []
    if settings.turn is not None:
        username = f"{int((now + CREDENTIAL_LIFETIME).timestamp())}:{user_id}"
        digest = hmac.digest(
            settings.turn.secret.get_secret_value().encode(), username.encode(), "sha1"
        )
        credential = base64.b64encode(digest).decode()
        servers.append(IceServer(urls=settings.turn.urls, username=username, credential=credential))
    return servers
