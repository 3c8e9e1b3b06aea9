"""Catch-up summaries."""
