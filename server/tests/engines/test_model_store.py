import json

import pytest

from murmo.engines.models.manifest import TranscriptionManifest
from murmo.engines.models.store import ModelStore
from murmo.engines.process_inference import ProcessInference

SPANISH = TranscriptionManifest(language="es", architecture="SMALL_STREAMING", files=("a.ort",))


def install_spanish_model(model_directory, content="weights"):
    with ModelStore(model_directory).install_model(SPANISH) as directory:
        (directory / "a.ort").write_text(content)


def test_notices_a_model_that_is_installed_later(tmp_path):
    inference = ProcessInference(tmp_path / "models")
    assert inference.get_transcription_languages() == set()

    install_spanish_model(tmp_path / "models")

    assert inference.get_transcription_languages() == {"es"}


def test_hides_a_model_until_its_install_ends(tmp_path):
    with ModelStore(tmp_path).install_model(SPANISH) as directory:
        (directory / "a.ort").touch()

        assert ModelStore(tmp_path).list_models() == []


def test_keeps_the_first_of_two_concurrent_installs(tmp_path):
    with ModelStore(tmp_path).install_model(SPANISH) as directory:
        (directory / "a.ort").write_text("second")
        install_spanish_model(tmp_path, "first")

    assert (tmp_path / SPANISH.name / "a.ort").read_text() == "first"


@pytest.mark.parametrize("file_name", ["a.ort", "manifest.json"])
def test_ignores_an_incomplete_model(tmp_path, file_name):
    install_spanish_model(tmp_path)
    (tmp_path / SPANISH.name / file_name).unlink()

    assert ModelStore(tmp_path).list_models() == []


def test_an_install_replaces_an_incomplete_model(tmp_path):
    (tmp_path / SPANISH.name).mkdir()
    (tmp_path / SPANISH.name / "manifest.json").write_text("{")

    install_spanish_model(tmp_path)

    assert ModelStore(tmp_path).has_model(SPANISH.name)


def test_ignores_a_model_with_a_non_commercial_license(tmp_path, caplog):
    install_spanish_model(tmp_path)
    manifest = SPANISH.model_dump() | {"architecture": "BASE"}
    (tmp_path / SPANISH.name / "manifest.json").write_text(json.dumps(manifest))

    assert ModelStore(tmp_path).list_models() == []
    assert "allow-list" in caplog.text


async def test_starts_although_a_model_cannot_be_loaded(tmp_path, caplog):
    manifest = TranscriptionManifest(language="en", architecture="TINY", files=("a.ort",))
    with ModelStore(tmp_path).install_model(manifest) as directory:
        (directory / "a.ort").touch()
    inference = ProcessInference(tmp_path)

    await inference.start()
    await inference.stop()

    assert "Could not load a model" in caplog.text
