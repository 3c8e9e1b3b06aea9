"""Translation of chat text with the Firefox Translations models."""
