"""Prometheus metrics. Labels hold names from the code, and never input from a client."""

from prometheus_client import Counter, Gauge, Histogram

JOB_BUCKETS = (0.01, 0.05, 0.25, 1, 2.5, 5, 10, 30, 60, 180)

HTTP_REQUEST_SECONDS = Histogram(
    "murmo_http_request_seconds", "Duration of HTTP requests.", ["route", "status"]
)
SOCKET_EVENT_SECONDS = Histogram(
    "murmo_socket_event_seconds", "Time to acknowledge a client's event.", ["event", "result"]
)
CONNECTED_SOCKETS = Gauge("murmo_connected_sockets", "Signed-in sockets of this process.")
JOB_SECONDS = Histogram(
    "murmo_job_seconds", "Duration of job attempts.", ["job", "result"], buckets=JOB_BUCKETS
)
WAITING_JOBS = Gauge("murmo_waiting_jobs", "Jobs that no worker has started.", ["queue"])
DROPPED_EVENTS = Counter(
    "murmo_dropped_events", "Events that did not fit the queue of those waiting for Redis."
)
