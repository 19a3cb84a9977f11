"""A loopback TCP proxy that cuts connections."""

import asyncio
from contextlib import asynccontextmanager, suppress

CHUNK_SIZE = 65_536


class FaultProxy:
    """Discards a chunk, in either direction, with `cut_probability` and resets its connection.

    A discarded request is a cut before the commit, and a discarded response is a cut after it.
    """

    def __init__(self, *, open_upstream, random):
        self.port = None
        self.cut_probability = 0
        self.cut_counts = {"request": 0, "response": 0}
        self._open_upstream = open_upstream
        self._random = random
        self._writers = set()

    def drop_connections(self):
        for writer in self._writers:
            writer.transport.abort()

    async def handle_connection(self, client_reader, client_writer):
        try:
            upstream_reader, upstream_writer = await self._open_upstream()
        except OSError:
            client_writer.transport.abort()
            return
        writers = {client_writer, upstream_writer}
        self._writers |= writers
        await asyncio.gather(
            self._forward_chunks(client_reader, upstream_writer, "request"),
            self._forward_chunks(upstream_reader, client_writer, "response"),
        )
        self._writers -= writers

    async def _forward_chunks(self, reader, writer, direction):
        with suppress(OSError):
            while chunk := await reader.read(CHUNK_SIZE):
                if self._random.random() < self.cut_probability:
                    self.cut_counts[direction] += 1
                    break
                writer.write(chunk)
                await writer.drain()
        writer.close()


@asynccontextmanager
async def run_proxy(*, open_upstream, random):
    proxy = FaultProxy(open_upstream=open_upstream, random=random)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1") as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.drop_connections()
