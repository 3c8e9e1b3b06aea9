"""Sending, reading, changing and enriching messages."""
