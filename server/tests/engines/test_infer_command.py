import json

import pytest
from typer.testing import CliRunner

from murmo.commands.infer import app
from tests.support.speech import synthesize_speech


@pytest.fixture
def infer(model_directory):
    def infer(task, *lines):
        """Return the exit code and the parsed output. A `bytes` line is sent as it is."""
        content = b"\r\n".join(
            line if isinstance(line, bytes) else json.dumps(line).encode() for line in lines
        )
        environment = {"MURMO_MODEL_DIRECTORY": str(model_directory)}
        result = CliRunner().invoke(
            app, [task], input=content, env=environment, catch_exceptions=False
        )
        return result.exit_code, [json.loads(line) for line in result.stdout.splitlines()]

    return infer


def create_translation_line(text, target_language="pt"):
    return {"text": text, "senderLanguage": "en", "targetLanguage": target_language}


def test_transcribes_a_file(infer, tmp_path):
    path = tmp_path / "speech.wav"
    path.write_bytes(synthesize_speech("We are having dinner in the garden."))

    _, [output] = infer("transcribe", {"path": str(path), "language": "en"})

    assert "dinner in the garden" in output["text"]


def test_names_the_cause_when_a_file_cannot_be_transcribed(infer, tmp_path):
    (tmp_path / "notes.txt").write_text("not audio")
    (tmp_path / "speech.wav").write_bytes(synthesize_speech("Hello"))

    _, [missing, unreadable, unsupported] = infer(
        "transcribe",
        {"path": str(tmp_path / "missing.wav"), "language": "en"},
        {"path": str(tmp_path / "notes.txt"), "language": "en"},
        {"path": str(tmp_path / "speech.wav"), "language": "pt"},
    )

    assert "No such file" in missing["error"]
    assert "not readable audio" in unreadable["error"]
    assert "No speech model" in unsupported["error"]


def test_translates_from_the_detected_language(infer):
    exit_code, outputs = infer("translate", create_translation_line("A casa é vermelha.", "en-US"))

    assert exit_code == 0
    assert outputs == [{"text": "The house is red.", "sourceLanguage": "pt"}]


def test_reports_each_bad_line_and_continues(infer):
    exit_code, [malformed, incomplete, too_long, unsupported, valid] = infer(
        "translate",
        b"{not json \xff",
        {"text": "Hello"},
        create_translation_line("a" * 4001),
        create_translation_line("Good morning.", "es"),
        create_translation_line("Good morning."),
    )

    assert exit_code == 1
    assert "Invalid JSON" in malformed["error"]
    assert "senderLanguage: Field required" in incomplete["error"]
    assert "longer than 4000" in too_long["error"]
    assert "No installed model" in unsupported["error"]
    assert valid["text"] == "Bom dia."


def test_accepts_a_byte_order_mark_and_blank_lines(infer):
    line = json.dumps(create_translation_line("👍🏽")).encode("utf-8-sig")

    assert infer("translate", line, b"", b" ") == (0, [{"text": "👍🏽", "sourceLanguage": None}])


def test_detects_the_emotion_of_portuguese_text(infer):
    _, [output] = infer("emotion", {"text": "Estou muito triste hoje.", "senderLanguage": "pt"})

    assert output["emotion"] == "sadness"
    assert 0.4 <= output["score"] <= 1


def test_summarizes_in_the_viewers_language(infer):
    messages = [
        {"sender": "Tom", "text": "Dinner is on Friday at 8 at my house."},
        {"sender": "Ana", "text": "O bilhete do comboio custa 20 euros por pessoa."},
        {"sender": "Tom", "text": "Mira, can you bring the cake?", "parentIndex": 0},
    ]

    _, [output] = infer("summarize", {"viewer": "Mira", "language": "pt", "messages": messages})

    texts = {bullet["messageIndex"]: bullet["text"] for bullet in output["bullets"]}
    assert "jantar" in texts[0].lower()
    assert texts[1] == messages[1]["text"]
