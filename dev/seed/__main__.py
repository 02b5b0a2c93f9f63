"""Usage: python -m seed

Runs in one database transaction, and changes nothing in a database that is already seeded.
"""

from ritpas.cli import app
from ritpas.core.database import atomic
from seed.accounts import create_accounts, has_sample_accounts


@atomic()
def seed_database() -> None:
    if has_sample_accounts():
        return
    create_accounts()


with app.app_context():
    seed_database()
