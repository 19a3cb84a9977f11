import tempfile
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from stowline.commands.checks import exit_with_error, load_settings, require_current_schema
from stowline.request_log import LOG_CONFIGURATION
from stowline.settings import Settings

# The only frame that a client sends holds its token.
MAXIMUM_WEBSOCKET_FRAME_BYTE_COUNT = 4_096
SHUTDOWN_TIMEOUT_SECONDS = 30
# On a busy host, Uvicorn's own 5 s would restart a worker forever while it is still importing.
WORKER_START_TIMEOUT_SECONDS = 60
# Longer than the 60 s for which proxies usually keep an idle connection, so the proxy closes first.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def require_writable_directory(media_directory: Path) -> None:
    try:
        media_directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=media_directory).close()
    except OSError as error:
        exit_with_error(f"Cannot write to MEDIA_DIRECTORY {media_directory}: {error.strerror}.")


def serve(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65_535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of worker processes.")] = 1,
    forwarded_allow_ips: Annotated[
        str,
        typer.Option(
            envvar="FORWARDED_ALLOW_IPS",
            help="The proxies whose X-Forwarded-For and X-Forwarded-Proto headers are trusted: "
            "addresses or networks, separated by commas.",
        ),
    ] = "127.0.0.1,::1",
) -> None:
    """Serve the API and the console."""
    settings = load_settings(Settings)
    require_current_schema(settings.database_url)
    require_writable_directory(settings.media_directory)
    uvicorn.run(
        "stowline.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=forwarded_allow_ips,
        log_config=LOG_CONFIGURATION,
        server_header=False,
        ws_max_size=MAXIMUM_WEBSOCKET_FRAME_BYTE_COUNT,
        timeout_worker_healthcheck=WORKER_START_TIMEOUT_SECONDS,
        # Live events are too short to gain from compression.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
