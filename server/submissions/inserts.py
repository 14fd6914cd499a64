"""Inserts one submission, unless its key is already stored."""

from collections.abc import Callable
from pathlib import Path
from typing import Any

from django.core.files import locks
from django.db import DEFAULT_DB_ALIAS, IntegrityError, connections

from submissions.models import Submission


def is_key_stored(key: int) -> bool:
    return Submission.including_erased.filter(pk=key).exists()


def insert_unless_stored(submission: Submission) -> None:
    connection = connections[DEFAULT_DB_ALIAS]
    if connection.vendor != "sqlite" or connection.in_atomic_block:
        # An IntegrityError would abort the transaction, and PostgreSQL would log it with its time.
        Submission.including_erased.bulk_create([submission], ignore_conflicts=True)
        return

    # save() runs one statement. bulk_create() would hold the write lock from a BEGIN to a COMMIT.
    try:
        with connection.execute_wrapper(_execute_under_file_lock):
            submission.save(force_insert=True)
    except IntegrityError:
        if not is_key_stored(submission.pk):
            raise


def _execute_under_file_lock(
    execute: Callable[..., Any], sql: str, params: Any, many: bool, context: dict[str, Any]
) -> Any:
    """Queue the workers on a file lock, which wakes the next one as soon as it is released.

    SQLite itself sleeps 1 ms or more on a taken write lock, which is longer than a commit.
    This must not run in a transaction: the two locks would be taken in opposite orders.
    """
    database_path = context["connection"].settings_dict["NAME"]
    with Path(f"{database_path}-lock").open("ab", buffering=0) as lock_file:
        locks.lock(lock_file, locks.LOCK_EX)
        return execute(sql, params, many, context)
