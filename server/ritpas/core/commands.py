"""Shared behaviour of the `flask` commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from pydantic import ValidationError

from ritpas.core.errors import ApiError


@contextmanager
def report_errors() -> Iterator[None]:
    """Print invalid input or a refused use case as one line; also usable as a decorator."""
    try:
        yield
    except ValidationError as error:
        problems = [f"{item['input']!r}: {item['msg']}" for item in error.errors()]
        raise click.UsageError("; ".join(problems)) from error
    except ApiError as error:
        raise click.ClickException(error.message) from error
