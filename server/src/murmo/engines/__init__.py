"""Speech and text engines. They know neither the database nor the HTTP API."""
