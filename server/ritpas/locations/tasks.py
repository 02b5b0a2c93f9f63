from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select, tuple_, update

from ritpas.core.database import atomic, db
from ritpas.core.outbox import outbox_task
from ritpas.core.tasks import periodic_task
from ritpas.locations.cells import apply_cell_changes
from ritpas.locations.models import Location
from ritpas.locations.ocpi_pull import pull_operator
from ritpas.operators.models import OperatorParty
from ritpas.operators.queries import list_registered_operators
from ritpas.operators.service import HIDE_LOCATIONS_TASK_NAME

logger = structlog.get_logger()


@periodic_task("locations.update_cells", timedelta(seconds=3))
def update_cells() -> None:
    apply_cell_changes()


def pull_all_operators(*, is_full: bool) -> None:
    for operator in list_registered_operators():
        try:
            pull_operator(operator, is_full=is_full)
        except Exception:
            # One operator's failure must not keep the others out of date.
            db.session.rollback()
            logger.exception("location_pull_failed", operator=operator.name)


@periodic_task("locations.pull_changed_locations", timedelta(minutes=15))
def pull_changed_locations() -> None:
    pull_all_operators(is_full=False)


@periodic_task("locations.pull_all_locations", timedelta(days=1))
def pull_all_locations() -> None:
    """Recover objects that offset pagination skipped, or that changed without `last_updated`."""
    pull_all_operators(is_full=True)


@outbox_task(HIDE_LOCATIONS_TASK_NAME, lease=timedelta(minutes=10))
@atomic()
def hide_locations_of_removed_parties(operator_id: UUID) -> None:
    parties = select(OperatorParty.country_code, OperatorParty.party_id).filter_by(
        operator_id=operator_id
    )
    db.session.execute(
        update(Location)
        .where(Location.operator_id == operator_id, Location.is_published)
        .where(tuple_(Location.party_country_code, Location.party_id).not_in(parties))
        .values(is_published=False, filter_mask=0),
        execution_options={"synchronize_session": False},
    )
