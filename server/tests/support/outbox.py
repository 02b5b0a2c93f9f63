from flask import current_app

from ritpas.core.database import db
from ritpas.core.outbox import deliver_message, list_due_message_ids


def deliver_outbox():
    """Do the worker's job until no message is due. A failed message waits for its backoff."""
    while message_ids := list_due_message_ids():
        for message_id in message_ids:
            with current_app.app_context():
                deliver_message.run(message_id)
    db.session.expire_all()
