"""Query counts of the lists whose own packages do not assert one."""

import pytest

from ritpas.admin.audit_log import record_change
from ritpas.core.database import atomic
from tests.factories.accounts import AdminFactory
from tests.factories.locations import ParkingZoneFactory
from tests.factories.sessions import SavedLicensePlateFactory
from tests.support.database import record_queries

ITEM_COUNT = 5


@pytest.fixture
def user():
    admin = AdminFactory()
    ParkingZoneFactory.create_batch(ITEM_COUNT)
    SavedLicensePlateFactory.create_batch(ITEM_COUNT, user_id=admin.id)
    for other_admin in AdminFactory.create_batch(ITEM_COUNT, company=admin.company):
        with atomic():
            record_change(other_admin, "user.policy_set", admin.id)
    return admin


@pytest.mark.parametrize(
    ("url", "expected_query_count"),
    [
        ("/admin/audit-log", 2),
        ("/license-plates", 2),
        ("/locations/zones?code=33012", 3),
        ("/locations/zones/nearby?lat=52.09&lon=5.11", 3),
    ],
)
def test_list_executes_a_fixed_number_of_queries(client, url, expected_query_count):
    with record_queries() as statements:
        items = client.get(url).json["items"]

    assert (len(items), len(statements)) == (ITEM_COUNT, expected_query_count)


def test_budgets_of_a_user_take_three_queries(user, client):
    url = f"/admin/users/{user.id}/budgets"

    with record_queries() as statements:
        client.get(url)

    assert len(statements) == 3
