"""A loopback server with the layout of Moonshine's and Mozilla's model servers."""

import gzip
import hashlib
import json
from dataclasses import replace
from functools import cache
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import httpx

from murmo.engines.models.catalogs import RemoteModel, describe_speech_model
from murmo.engines.models.download import ModelSources


def create_local_sources(origin):
    """Use Moonshine's real catalog entry for the English test model, with `origin` as its host."""

    def describe_local_speech_model(language, _architecture):
        model = describe_speech_model(language, "TINY")
        files = (replace(file, url=origin + httpx.URL(file.url).path) for file in model.files)
        return RemoteModel(model.manifest, tuple(files))

    return ModelSources(describe_local_speech_model, f"{origin}/db/models.json")


@cache
def compress_file(path):
    return gzip.compress(path.read_bytes(), compresslevel=0)


class ModelServer(ThreadingHTTPServer):
    """Serves `model_directory`. Tests alter `files`, `index` and `truncated_paths`."""

    def __init__(self, model_directory):
        super().__init__(("127.0.0.1", 0), ModelRequestHandler)
        self.origin = f"http://127.0.0.1:{self.server_port}"
        self.sources = create_local_sources(self.origin)
        self.requested_paths = []
        self.truncated_paths = set()
        self.files = {
            f"/model/tiny-en/quantized/tiny-en/{path.name}": path.read_bytes()
            for path in (model_directory / "transcription-en").iterdir()
        }
        self.index = {"baseUrl": self.origin, "models": {}}
        for pair in ("en-pt", "pt-en"):
            self.add_translation_model(pair, model_directory / f"translation-{pair}")

    def add_translation_model(self, pair, directory):
        [model], [vocabulary] = directory.glob("model.*"), directory.glob("vocab.*")
        prefix = f"models/{pair}/exported"
        for path in (model, vocabulary):
            self.files[f"/{prefix}/{path.name}.gz"] = compress_file(path)
        files = {
            "model": {
                "path": f"{prefix}/{model.name}.gz",
                "uncompressedSize": model.stat().st_size,
                "uncompressedHash": hashlib.sha256(model.read_bytes()).hexdigest(),
            },
            "lexicalShortlist": {"path": f"{prefix}/lex.s2t.bin.gz"},
            "vocab": {"path": f"{prefix}/{vocabulary.name}.gz"},
        }
        self.index["models"][pair] = [
            {"architecture": "base", "releaseStatus": None, "files": {"model": {"path": "none"}}},
            {"architecture": "tiny", "releaseStatus": "Release", "files": files},
        ]

    def find_path(self, suffix):
        return next(path for path in self.files if path.endswith(suffix))


class ModelRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        files = {"/db/models.json": json.dumps(self.server.index).encode(), **self.server.files}
        if self.path not in files:
            self.send_error(404)
            return
        content = files[self.path]
        self.send_response(200)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        is_truncated = self.path in self.server.truncated_paths
        self.wfile.write(content[: len(content) // 2] if is_truncated else content)

    def log_message(self, *_arguments):
        """Keep requests out of the test output."""
