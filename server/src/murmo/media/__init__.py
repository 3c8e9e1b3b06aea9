"""Stored audio and images."""
