"""Programs that a test starts on free loopback ports, and stops."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx

from dev.settings import DevelopmentSettings
from murmo.core.context import Services
from murmo.runtime import create_context
from murmo.sockets import create_socket_server
from tests.support.server import Server

HOST = "127.0.0.1"
SCRIPT_DIRECTORY = Path(sys.executable).parent
STARTUP_TIMEOUT_SECONDS = 180
SECRET_KEY = DevelopmentSettings.model_fields["secret_key"].default.get_secret_value()


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


class Program:
    """A process that can be started again with the same port and log."""

    def __init__(self, command, *, port, log_path, environment=None):
        self.command = [str(argument) for argument in command]
        self.port = port
        self.log_path = log_path
        self.environment = os.environ | (environment or {})
        self.process = None

    async def start(self):
        with self.log_path.open("a") as log:
            self.process = await asyncio.create_subprocess_exec(
                *self.command, env=self.environment, stdout=log, stderr=log
            )
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            while not is_listening(self.port):
                assert self.process.returncode is None, self.read_log()
                await asyncio.sleep(0.05)

    async def stop(self):
        with suppress(ProcessLookupError):
            self.process.terminate()
        await self.process.wait()

    def read_log(self):
        return self.log_path.read_text()


@asynccontextmanager
async def run_programs(*programs):
    try:
        async with asyncio.TaskGroup() as group:
            for program in programs:
                group.create_task(program.start())
        yield
    finally:
        await asyncio.gather(*(program.stop() for program in programs if program.process))


def create_redis(directory):
    port = find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", port, "--save", "", "--dir", directory]
    return Program(command, port=port, log_path=directory / "redis.log")


def create_s3(directory):
    port = find_free_port()
    command = [SCRIPT_DIRECTORY / "moto_server", "--host", HOST, "--port", port]
    return Program(command, port=port, log_path=directory / "s3.log")


def create_murmo(command, *, log_path, environment):
    """The production entry. A worker counts as started when it serves its metrics."""
    port, metrics_port = find_free_port(), find_free_port()
    defaults = {
        "HOST": HOST,
        "PORT": str(port),
        "MURMO_METRICS_PORT": str(metrics_port),
        "MURMO_SECRET_KEY": SECRET_KEY,
        "MURMO_DATABASE_POOL_SIZE": "3",
        "MURMO_ENGINE_PROCESS_COUNT": "1",
        "MURMO_MAIL_HOST": HOST,
        "MURMO_MAIL_PORT": str(find_free_port()),
        "MURMO_MAIL_SENDER": "murmo@example.com",
    }
    return Program(
        [SCRIPT_DIRECTORY / "murmo", command],
        port=port if command == "serve" else metrics_port,
        log_path=log_path,
        environment=defaults | environment,
    )


class RemoteServer(Server):
    """A server in another process. Its accounts are created directly in its database."""

    def __init__(self, program, http):
        self.program = program
        self.url = f"http://{HOST}:{program.port}"
        self.http = http
        self.devices = []
        settings = DevelopmentSettings(
            database_url=program.environment["DATABASE_URL"], database_pool_size=1
        )
        services = Services(mailer=None, inference=None)
        self.context = create_context(settings, services, create_socket_server())


@asynccontextmanager
async def connect_to_server(program):
    async with httpx.AsyncClient(base_url=f"http://{HOST}:{program.port}", timeout=60) as http:
        server = RemoteServer(program, http)
        try:
            yield server
        finally:
            await server.disconnect_devices()
            await server.context.engine.dispose()


async def read_metrics(program):
    async with httpx.AsyncClient(timeout=60) as http:
        port = program.environment["MURMO_METRICS_PORT"]
        return (await http.get(f"http://{HOST}:{port}/metrics")).text
