"""Runs gunicorn with the production settings on loopback, for fault tests and benchmarks."""

import json
import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from tempfile import TemporaryDirectory
from typing import Any
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

HOST = "127.0.0.1"
REQUEST_TIMEOUT_SECONDS = 30


def create_listener() -> socket.socket:
    """Reserve a port. It outlives a killed server, so no request can reach another process."""
    return socket.create_server((HOST, 0))


def get_database_url() -> str:
    """Return the URL of this process's database, which pytest has renamed."""
    name = connection.settings_dict["NAME"]
    if connection.vendor == "sqlite":
        return f"sqlite:///{name}"
    return urlsplit(os.environ["DATABASE_URL"])._replace(path=name).geturl()


@contextmanager
def run_server(
    listener: socket.socket,
    *,
    database_url: str,
    application: str = "config.wsgi",
    settings_module: str = "config.settings",
) -> Iterator[None]:
    """Serve on listener with gunicorn.conf.py. On exit, SIGKILL the master and its workers."""
    with TemporaryDirectory() as static_directory:
        process = subprocess.Popen(  # noqa: S603
            [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}", application],
            cwd=settings.BASE_DIR,
            env={
                "DATABASE_URL": database_url,
                "DJANGO_SETTINGS_MODULE": settings_module,
                "LEEWAY_ALLOWED_HOSTS": HOST,
                "LEEWAY_SECRET_KEY": settings.SECRET_KEY,
                "LEEWAY_STATIC_DIRECTORY": static_directory,
            },
            pass_fds=[listener.fileno()],
            start_new_session=True,
        )
        try:
            yield
        finally:
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()


def send_request(
    listener: socket.socket,
    method: str,
    path: str,
    *,
    headers: Mapping[str, str],
    body: bytes | None = None,
) -> int:
    """Send a request as the TLS proxy would, read the whole response, and return its status."""
    port = listener.getsockname()[1]
    with closing(HTTPConnection(HOST, port, timeout=REQUEST_TIMEOUT_SECONDS)) as client:
        client.request(method, path, body, {"X-Forwarded-Proto": "https", **headers})
        response = client.getresponse()
        response.read()
        return response.status


def send_submission(
    listener: socket.socket, payload: Mapping[str, Any], forwarded_for: str = "192.0.2.1"
) -> int:
    headers = {"Content-Type": "application/json", "X-Forwarded-For": forwarded_for}
    body = json.dumps(payload).encode()
    return send_request(listener, "POST", "/submissions", headers=headers, body=body)
