"""The weekly Edition."""
