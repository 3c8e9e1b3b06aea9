from murmo.core.events import ServerEvent
from murmo.messages.schemas import MessageResponse

MESSAGE_NEW = ServerEvent("message:new", MessageResponse)
MESSAGE_UPDATE = ServerEvent("message:update", MessageResponse)
MESSAGE_DELETED = ServerEvent("message:deleted", MessageResponse)
