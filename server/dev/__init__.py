"""The development entry point and its stand-ins. The server in `src/` never imports this."""
