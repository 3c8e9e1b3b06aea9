from murmo.core.events import ServerEvent
from murmo.editions.schemas import EditionEvent

EDITION_NEW = ServerEvent("edition:new", EditionEvent)
EDITION_OPENED = ServerEvent("edition:opened", EditionEvent)
