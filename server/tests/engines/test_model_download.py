import socket
import threading
from functools import partial

import pytest
from typer.testing import CliRunner

from murmo.commands.models import app
from murmo.engines.models import download
from murmo.engines.models.catalogs import describe_speech_model
from murmo.engines.models.download import download_models
from murmo.engines.models.downloader import DownloadError
from murmo.engines.models.licenses import ALLOWED_SPEECH_ARCHITECTURES
from murmo.engines.models.store import ModelStore
from tests.support.model_server import ModelServer, create_local_sources

ALL_MODELS = {"transcription-en", "translation-en-pt", "translation-pt-en"}


def list_entries(directory):
    return {path.name for path in directory.iterdir()}


@pytest.fixture
def server(model_directory):
    with ModelServer(model_directory) as server:
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture
def offline_sources():
    """Sources on a loopback port that is reserved but refuses connections."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield create_local_sources(f"http://127.0.0.1:{closed_socket.getsockname()[1]}")


@pytest.fixture
def run_download(server, tmp_path):
    return partial(download_models, tmp_path, ["en", "pt"], sources=server.sources)


@pytest.fixture
def run_command(tmp_path, monkeypatch):
    def run_command(name, sources, languages="en,pt"):
        monkeypatch.setattr(download, "download_models", partial(download_models, sources=sources))
        environment = {"MURMO_MODEL_DIRECTORY": str(tmp_path), "MURMO_LANGUAGES": languages}
        return CliRunner().invoke(app, [name], env=environment)

    return run_command


def test_installs_the_makers_files_unchanged(run_download, tmp_path, model_directory):
    run_download()

    models = ModelStore(tmp_path).list_models()
    assert {model.manifest.name for model in models} == ALL_MODELS
    for model in models:
        for name in model.manifest.files:
            original = model_directory / model.manifest.name / name
            assert (model.directory / name).read_bytes() == original.read_bytes()


def test_a_complete_directory_needs_no_request(run_download, server):
    run_download()
    server.requested_paths.clear()

    run_download()

    assert server.requested_paths == []


def test_discards_a_speech_model_with_a_bad_checksum(run_download, server, tmp_path):
    path = server.find_path("tokenizer.bin")
    server.files[path] = server.files[path][::-1]

    with pytest.raises(DownloadError, match=r"tokenizer\.bin has CRC32C"):
        run_download()
    assert list_entries(tmp_path) == ALL_MODELS - {"transcription-en"}


def test_discards_a_translation_model_with_a_bad_checksum(run_download, server, tmp_path):
    server.index["models"]["en-pt"][1]["files"]["model"]["uncompressedHash"] = "0" * 64

    with pytest.raises(DownloadError, match=r"translation-en-pt: .* has SHA-256"):
        run_download()
    assert list_entries(tmp_path) == ALL_MODELS - {"translation-en-pt"}


def test_discards_a_model_with_a_damaged_vocabulary(run_download, server, tmp_path):
    path = server.find_path("vocab.pten.spm.gz")
    server.files[path] = server.files[path][:-100]

    with pytest.raises(DownloadError, match="is damaged"):
        run_download()
    assert list_entries(tmp_path) == ALL_MODELS - {"translation-pt-en"}


def test_a_second_run_completes_an_interrupted_transfer(run_download, server, tmp_path):
    server.truncated_paths.add(server.find_path("decoder_model_merged.ort"))
    with pytest.raises(DownloadError, match="was interrupted"):
        run_download()
    assert list_entries(tmp_path) == ALL_MODELS - {"transcription-en"}
    server.truncated_paths.clear()

    run_download()

    assert list_entries(tmp_path) == ALL_MODELS


def test_installs_a_pair_with_two_vocabularies(run_download, server, tmp_path):
    files = server.index["models"]["en-pt"][1]["files"]
    content = server.files[f"/{files.pop('vocab')['path']}"]
    for role, path in (("srcVocab", "srcvocab.spm.gz"), ("trgVocab", "trgvocab.spm.gz")):
        files[role] = {"path": path}
        server.files[f"/{path}"] = content

    run_download()

    manifest = ModelStore(tmp_path).get_translation_models()["en", "pt"].manifest
    assert manifest.source_vocabulary_file == "srcvocab.spm"
    assert manifest.target_vocabulary_file == "trgvocab.spm"


def test_skips_an_unreleased_model(run_download, server):
    server.index["models"]["en-pt"][1]["releaseStatus"] = "Nightly"

    with pytest.raises(DownloadError, match="released no model for en-pt"):
        run_download()


def test_reports_an_index_that_is_not_json(run_download, server):
    server.files["/db/models.json"] = b"<html>Sign in to this network</html>"

    with pytest.raises(DownloadError, match="is not a model index"):
        run_download()


def test_requests_no_speech_model_with_a_non_commercial_license(server, tmp_path):
    with pytest.raises(DownloadError):
        download_models(tmp_path, ["ko", "uk"], sources=server.sources)

    assert server.requested_paths == ["/db/models.json"]


@pytest.mark.parametrize("language", ALLOWED_SPEECH_ARCHITECTURES)
def test_moonshine_lists_a_streaming_model_for_each_allowed_language(language):
    model = describe_speech_model(language, ALLOWED_SPEECH_ARCHITECTURES[language][0])

    assert all(f"-streaming-{language}/" in file.url for file in model.files)
    assert "tokenizer.bin" in model.manifest.files


def test_the_download_command_lists_what_it_installed(run_command, server):
    result = run_command("download", server.sources)

    assert result.exit_code == 0
    assert all(name in result.stdout for name in ALL_MODELS)


def test_the_download_command_fails_clearly_offline(run_command, offline_sources, tmp_path):
    result = run_command("download", offline_sources)

    assert result.exit_code == 1
    assert "check the network connection" in result.stderr
    assert list_entries(tmp_path) == set()


def test_the_download_command_names_an_unknown_language(run_command, offline_sources):
    result = run_command("download", offline_sources, languages="en,xx")

    assert result.exit_code == 2
    assert "MURMO_LANGUAGES" in result.stderr
    assert "xx" in result.stderr


def test_the_list_command_says_how_to_get_models(run_command, offline_sources):
    assert "murmo models download" in run_command("list", offline_sources).stdout
