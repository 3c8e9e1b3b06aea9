from murmo.core.events import ServerEvent
from murmo.profiles.schemas import ProfileEvent

PROFILE_CHANGED = ServerEvent("profile:changed", ProfileEvent)
