"""Usage: python -m seed, after the locations are imported.

Runs in one database transaction, and changes nothing in a database that is already seeded.
"""

from ritpas.cli import app
from ritpas.core.database import atomic
from seed.accounts import create_accounts, has_sample_accounts
from seed.history import create_history

with app.app_context(), atomic():
    if not has_sample_accounts():
        create_history(create_accounts())
