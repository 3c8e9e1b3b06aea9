from murmo.conversations.schemas import (
    ActivityEvent,
    ConversationResponse,
    MembershipEvent,
    ReceiptEvent,
)
from murmo.core.events import ServerEvent

MEMBERSHIP_CHANGED = ServerEvent("membership:changed", MembershipEvent)
CONVERSATION_UPDATE = ServerEvent("conversation:update", ConversationResponse)
"""The recipient read, pinned, muted or hid the conversation, on any of their devices."""
CONVERSATION_RECEIPT = ServerEvent("conversation:receipt", ReceiptEvent)
CONVERSATION_ACTIVITY = ServerEvent("conversation:activity", ActivityEvent)
