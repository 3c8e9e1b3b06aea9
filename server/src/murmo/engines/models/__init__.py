"""Model files on disk: their manifests, discovery and download."""
