"""Training of the emotion classifier; see docs/emotion.md."""
