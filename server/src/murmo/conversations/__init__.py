"""Direct conversations, groups and their members."""
