"""The JSON Lines loop of `murmo infer`."""

import codecs
import json
import sys
from pathlib import Path

from pydantic import ValidationError

from murmo.commands.infer_tasks import TASKS, Task
from murmo.engines.audio import AudioTooLongError, UnreadableAudioError
from murmo.engines.inference import Inference, InferenceError
from murmo.engines.process_inference import ProcessInference


async def process_standard_input(task_name: str, model_directory: Path) -> int:
    """Write a result or `{error}` for each line that is not blank, and return the error count."""
    inference = ProcessInference(model_directory)
    error_count = 0
    try:
        # Reading blocks the event loop, which has nothing else to do between lines.
        for line_number, line in enumerate(sys.stdin.buffer, start=1):
            line = line.removeprefix(codecs.BOM_UTF8)
            if not line.strip():
                continue
            result = await _process_line(TASKS[task_name], line, inference)
            if "error" in result:
                error_count += 1
                print(f"Line {line_number}: {result['error']}", file=sys.stderr)
            sys.stdout.buffer.write(json.dumps(result, ensure_ascii=False).encode() + b"\n")
            sys.stdout.buffer.flush()
    finally:
        await inference.stop()
    return error_count


async def _process_line(
    task_type: type[Task], line: bytes, inference: Inference
) -> dict[str, object]:
    try:
        return await task_type.model_validate_json(line).run(inference)
    except ValidationError as error:
        return {"error": _describe_validation_error(error)}
    except (InferenceError, UnreadableAudioError, AudioTooLongError, OSError) as error:
        return {"error": str(error)}


def _describe_validation_error(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, problem['loc'])) or 'input'}: {problem['msg']}"
        for problem in error.errors()
    )
