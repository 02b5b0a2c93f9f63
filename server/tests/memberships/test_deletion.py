import pytest
from sqlalchemy import text

from ritpas.core.database import Base, db
from tests.factories.cards import CardFactory
from tests.factories.charge_tokens import ActiveTokenFactory
from tests.factories.claims import create_approved_claim
from tests.factories.sessions import ActiveParkingSessionFactory, SavedLicensePlateFactory
from tests.factories.transactions import TransactionFactory
from tests.support.outbox import deliver_outbox


def dump_database():
    return "\n".join(
        row_text
        for table_name in Base.metadata.tables
        for row_text in db.session.scalars(text(f"SELECT entry::text FROM {table_name} AS entry"))
    )


@pytest.mark.parametrize(
    "personal_value", ["@voorbeeld.example", "Visser", "Lindelaan", "X999XX", "Client visit"]
)
def test_deletion_leaves_no_personal_data_in_any_table(user, client, personal_value):
    client.post("/auth/magic", json={"email": user.email})
    CardFactory(user=user)
    ActiveTokenFactory(user=user)
    SavedLicensePlateFactory(user_id=user.id, license_plate="X999XX")
    ActiveParkingSessionFactory(user_id=user.id)
    create_approved_claim(user)
    assert personal_value in dump_database()

    client.delete("/me")
    deliver_outbox()

    assert personal_value not in dump_database()


def test_deletion_keeps_the_financial_records(user, client):
    transaction = TransactionFactory(user_id=user.id, amount_cents=4_200)

    client.delete("/me")

    assert (transaction.user_id, transaction.amount_cents) == (user.id, 4_200)


def test_deletion_deactivates_the_account(user, client):
    client.delete("/me")

    assert not user.is_active
