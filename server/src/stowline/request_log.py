"""The server's logging configuration."""

import logging
from typing import Any


class QueryStringFilter(logging.Filter):
    """Removes query strings from Uvicorn's request lines, since sign-on passes codes in them."""

    def filter(self, record: logging.LogRecord) -> bool:
        if isinstance(record.args, tuple):
            record.args = tuple(remove_query_string(argument) for argument in record.args)
        return True


def remove_query_string(argument: object) -> object:
    if isinstance(argument, str) and argument.startswith("/"):
        return argument.partition("?")[0]
    return argument


LOG_CONFIGURATION: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"query_string": {"()": QueryStringFilter}},
    "formatters": {"line": {"format": "%(asctime)s %(levelname)s %(message)s"}},
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "filters": ["query_string"],
            "formatter": "line",
        }
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"stowline": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}
