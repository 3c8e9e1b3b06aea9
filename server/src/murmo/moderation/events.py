from murmo.core.events import ServerEvent
from murmo.moderation.schemas import BlockEvent

BLOCK_CHANGED = ServerEvent("block:changed", BlockEvent)
