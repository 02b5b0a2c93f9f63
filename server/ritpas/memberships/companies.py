"""Companies, their admins and their invite codes."""

import re
import secrets

from ritpas.accounts.models import Company, Role
from ritpas.accounts.queries import find_user_by_email
from ritpas.core.database import atomic, db
from ritpas.core.realtime import CacheTag, publish_invalidation
from ritpas.memberships.errors import AlreadyLinkedError
from ritpas.memberships.schemas import CompanyDetails
from ritpas.policies.schemas import PolicySettings
from ritpas.policies.service import set_default_policy

# Omits 0, 1, I, L and O, which are easily confused. Twelve characters give 59 bits.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 12


def normalize_invite_code(text: str) -> str:
    """Return the stored form, `XXXX-XXXX-XXXX`, whatever the case and separators of `text`."""
    characters = re.sub(r"[\W_]", "", text).upper()
    return "-".join(re.findall(r".{1,4}", characters))


def generate_invite_code() -> str:
    characters = (secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
    return normalize_invite_code("".join(characters))


@atomic()
def rotate_invite_code(company: Company) -> None:
    company.invite_code = generate_invite_code()


@atomic()
def add_admin(company: Company, email: str) -> None:
    """Promote the company's user with `email`, or the user who later links with that address."""
    user = find_user_by_email(email)
    if user is None or user.company_id is None:
        company.pending_admin_email = email
    elif user.company_id == company.id:
        user.role = Role.ADMIN
        publish_invalidation(user.id, CacheTag.ME)
    else:
        raise AlreadyLinkedError(f"{email} is linked to another company.")


@atomic()
def create_company(details: CompanyDetails, default_policy: PolicySettings) -> Company:
    company = Company(
        **details.model_dump(exclude={"admin_email"}), invite_code=generate_invite_code()
    )
    db.session.add(company)
    db.session.flush()
    add_admin(company, details.admin_email)
    set_default_policy(company.id, default_policy)
    return company
