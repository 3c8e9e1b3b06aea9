from uuid import UUID

from murmo.core.jobs import Job, JobArguments


def get_enrichment_lock(message_id: UUID) -> str:
    return f"enrich:{message_id}"


class TranscriptionArguments(JobArguments):
    message_id: UUID
    content_version: int


class EnrichmentArguments(JobArguments):
    message_id: UUID
    languages: list[str]

    def get_lock(self) -> str:
        # A second job sees what the first stored, so each translation is made once.
        return get_enrichment_lock(self.message_id)


TRANSCRIBE_MESSAGE = Job("transcribe_message", TranscriptionArguments)
ENRICH_MESSAGE = Job("enrich_message", EnrichmentArguments)
