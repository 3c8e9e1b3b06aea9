"""Scripts that produce the model weights shipped in the server package."""
