"""Sign-in, sessions, data export and account deletion."""
