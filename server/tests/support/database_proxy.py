"""A proxy to PostgreSQL. Stopping it looks like a restart to one server, and to nobody else."""

import asyncio
from contextlib import suppress

import psycopg
from sqlalchemy import make_url

from tests.support.processes import HOST, find_free_port


async def copy_stream(reader, writer):
    with suppress(OSError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
    writer.close()


class DatabaseProxy:
    def __init__(self, database_url):
        with psycopg.connect(database_url) as connection:
            self.target_host, self.target_port = connection.info.host, connection.info.port
        self.port = find_free_port()
        url = make_url(database_url).set(host=HOST, port=self.port)
        self.database_url = url.render_as_string(hide_password=False)
        self.writers = []

    async def forward_connection(self, client_reader, client_writer):
        self.writers.append(client_writer)
        if self.target_host.startswith("/"):
            path = f"{self.target_host}/.s.PGSQL.{self.target_port}"
            reader, writer = await asyncio.open_unix_connection(path)
        else:
            reader, writer = await asyncio.open_connection(self.target_host, self.target_port)
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))

    async def start(self):
        self.listener = await asyncio.start_server(self.forward_connection, HOST, self.port)

    def stop(self):
        self.listener.close()
        while self.writers:
            self.writers.pop().transport.abort()
