"""Helpers for tests that use several database connections."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

from django.db import connection

Result = TypeVar("Result")


def call_and_disconnect(function: Callable[[], Result]) -> Result:
    """Call function in a worker thread, whose connection would otherwise stay open."""
    try:
        return function()
    finally:
        connection.close()


def call_concurrently(function: Callable[[], Result], *, thread_count: int) -> list[Result]:
    barrier = Barrier(thread_count)

    def call_after_barrier() -> Result:
        barrier.wait()
        return call_and_disconnect(function)

    with ThreadPoolExecutor(thread_count) as executor:
        futures = [executor.submit(call_after_barrier) for _ in range(thread_count)]
    return [future.result() for future in futures]
