"""Logging is process-wide, so each test configures it in a process of its own."""

import json
import subprocess
import sys

PREAMBLE = """
import logging, structlog
from murmo.core.logs import configure_production_logs
configure_production_logs()
private_text = "zebra" + "fish"
"""


def capture_log(code):
    command = [sys.executable, "-c", PREAMBLE + code]
    return subprocess.run(command, capture_output=True, text=True, check=True).stderr


def test_an_exception_is_logged_by_type_and_frames_without_its_message():
    log = capture_log("""
try:
    int(private_text)
except ValueError:
    structlog.get_logger("murmo.test").exception("job_failed")
""")

    [exception] = json.loads(log)["exceptions"]
    assert exception == {"type": "builtins.ValueError", "frames": ["__main__:8 <module>"]}


def test_libraries_log_json_without_the_values_that_they_quote():
    log = capture_log("""
logging.getLogger("procrastinate").error(f"Job {private_text}", extra={"action": "job_error"})
logging.getLogger("asyncio").error(f"Task failed\\nfuture: {private_text}")
logging.getLogger("uvicorn.error").error("Crashed", exc_info=KeyError(private_text))
logging.getLogger("httpx").info(f"GET /{private_text}")
""")

    events = [json.loads(line)["event"] for line in log.splitlines()]
    assert events == ["job_error", "Task failed", "Crashed"]
    assert "zebrafish" not in log
