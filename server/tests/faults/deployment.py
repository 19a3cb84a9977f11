"""`stowline serve` with two workers, between a proxy for its clients and one for its database."""

import asyncio
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import httpx2
import psycopg
from sqlalchemy import make_url

from tests.faults.proxy import FaultProxy, run_proxy

START_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


class ServerProcess:
    """Each start takes a new port, because an outgoing connection may have taken the last one."""

    def __init__(self, *, environment, log_path):
        self.port = None
        self._environment = environment
        self._log_path = log_path
        self._process = None

    async def start(self):
        port = find_free_port()
        with self._log_path.open("a") as log:
            self._process = await asyncio.create_subprocess_exec(
                Path(sys.executable).with_name("stowline"),
                *["serve", "--port", str(port), "--workers", "2"],
                env=os.environ | self._environment,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        await wait_until_healthy(port)
        self.port = port

    async def kill(self):
        self.port = None
        os.killpg(self._process.pid, signal.SIGKILL)
        await self._process.wait()

    async def open_connection(self):
        if self.port is None:
            raise ConnectionRefusedError("The server is not running")
        return await asyncio.open_connection("127.0.0.1", self.port)


@dataclass
class Deployment:
    server: ServerProcess
    client_proxy: FaultProxy
    database_proxy: FaultProxy


async def wait_until_healthy(port):
    async with (
        httpx2.AsyncClient(trust_env=False) as client,
        asyncio.timeout(START_TIMEOUT_SECONDS),
    ):
        while True:
            with suppress(httpx2.TransportError):
                if (await client.get(f"http://127.0.0.1:{port}/health")).is_success:
                    return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def create_database_connector(database_url):
    with psycopg.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        return partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
    return partial(asyncio.open_connection, host, port)


def create_environment(settings, *, database_port):
    url = make_url(settings.database_url).set(host="127.0.0.1", port=database_port)
    return {
        "DATABASE_URL": url.render_as_string(hide_password=False),
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": settings.smtp_security,
        "MAIL_FROM": settings.mail_from,
    }


@asynccontextmanager
async def run_deployment(settings, *, random, log_path):
    connect_to_database = create_database_connector(settings.database_url)
    async with run_proxy(open_upstream=connect_to_database, random=random) as database_proxy:
        environment = create_environment(settings, database_port=database_proxy.port)
        server = ServerProcess(environment=environment, log_path=log_path)
        async with run_proxy(open_upstream=server.open_connection, random=random) as client_proxy:
            try:
                await server.start()
                yield Deployment(server, client_proxy, database_proxy)
            finally:
                await server.kill()
