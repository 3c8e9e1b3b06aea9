"""Speech recognition with Moonshine."""
