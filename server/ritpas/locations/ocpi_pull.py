"""Pulls an operator's tariffs and locations, page by page."""

from collections import Counter
from collections.abc import Callable, Sequence
from functools import partial
from typing import Any, TypeVar

import structlog
from pydantic import ValidationError

from ritpas.clients.ocpi import OcpiRequestError
from ritpas.core.clock import get_current_time
from ritpas.locations.ocpi_schemas import OcpiLocation, OcpiTariff, PartyObject
from ritpas.locations.ocpi_writer import OcpiWriter
from ritpas.operators.models import Operator
from ritpas.operators.ocpi_types import describe_validation_error
from ritpas.operators.outbound import pull_pages
from ritpas.operators.queries import list_party_keys

logger = structlog.get_logger()

ObjectT = TypeVar("ObjectT", bound=PartyObject)


def parse_object(
    model: type[ObjectT], document: Any, party_keys: set[tuple[str, str]]
) -> ObjectT | None:
    """Log and return None if the object is invalid or belongs to another operator's party."""
    try:
        parsed_object = model.model_validate(document)
    except ValidationError as error:
        reason = describe_validation_error(error)
    else:
        if parsed_object.party in party_keys:
            return parsed_object
        reason = f"party={'/'.join(parsed_object.party)} is not in the operator's credentials"
    object_id = document.get("id") if isinstance(document, dict) else None
    logger.warning("ocpi_object_skipped", object_id=object_id, reason=reason)
    return None


def pull_module(
    operator: Operator,
    module: str,
    model: type[ObjectT],
    write_objects: Callable[[Sequence[ObjectT]], None],
    *,
    is_full: bool,
) -> Counter[str]:
    counts: Counter[str] = Counter()
    with structlog.contextvars.bound_contextvars(operator=operator.name, module=module):
        for page in pull_pages(operator, module, is_full=is_full):
            # Read per page, because the credentials can change during a long pull.
            party_keys = list_party_keys(operator)
            objects = [item for raw in page if (item := parse_object(model, raw, party_keys))]
            write_objects(objects)
            counts.update({module: len(objects), "skipped": len(page) - len(objects)})
    return counts


def pull_operator(operator: Operator, *, is_full: bool) -> Counter[str]:
    """Return the counts of `tariffs`, `locations` and `skipped` objects."""
    writer = OcpiWriter(operator.id, received_at=get_current_time())
    pull_locations = partial(
        pull_module, operator, "locations", OcpiLocation, writer.write_locations, is_full=is_full
    )
    try:
        counts = pull_module(operator, "tariffs", OcpiTariff, writer.write_tariffs, is_full=is_full)
    except OcpiRequestError:
        # Availability stays current while the peer's Tariffs module fails.
        pull_locations()
        raise
    return counts + pull_locations()
