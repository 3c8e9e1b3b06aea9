"""Training of the two linear models that rank messages for summaries."""
