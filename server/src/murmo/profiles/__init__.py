"""Profiles, avatars and people search."""
