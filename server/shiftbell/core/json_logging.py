"""The log format of every process: one JSON object a line, on standard error."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

# These identify a database error without quoting a row.
LOGGED_ERROR_ATTRIBUTES = ("sqlstate", "constraint_name", "errno")

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def describe_exception_chain(exception: BaseException | None) -> list[dict[str, object]]:
    """Return the type and stack of `exception` and of its causes.

    Messages are left out: those of PostgreSQL, Pydantic and smtplib quote the failing values.
    """
    chain: list[BaseException] = []
    while exception and exception not in chain:
        chain.append(exception)
        exception = exception.__cause__ or exception.__context__
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            **{
                name: value
                for name in LOGGED_ERROR_ATTRIBUTES
                if (value := getattr(error, name, None))
            },
            "stack": [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(error.__traceback__)
            ],
        }
        for error in chain
    ]


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "request_id": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exceptions"] = describe_exception_chain(record.exc_info[1])
        return json.dumps(entry)


def configure_logging(log_level: str) -> None:
    """Log this package from `log_level` and libraries from WARNING."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.captureWarnings(True)
    logging.getLogger("shiftbell").setLevel(log_level)
    # At INFO, Uvicorn records client addresses and query strings.
    for logger_name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(logger_name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
    logging.getLogger("uvicorn").addHandler(handler)
