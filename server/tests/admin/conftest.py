import pytest

from tests.factories.accounts import AdminFactory
from tests.support.api_client import create_signed_in_client


@pytest.fixture
def admin(user):
    return AdminFactory(company=user.company)


@pytest.fixture
def admin_client(admin):
    return create_signed_in_client(admin)
