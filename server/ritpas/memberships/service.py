"""A user's membership of a company: linking, deactivation and deletion."""

from ritpas.accounts import service as accounts_service
from ritpas.accounts.auth_sessions import revoke_auth_sessions
from ritpas.accounts.models import AuthSession, Company, Role, User
from ritpas.cards import service as cards_service
from ritpas.charge_tokens import service as charge_tokens_service
from ritpas.claims import service as claims_service
from ritpas.core.clock import get_current_time
from ritpas.core.database import atomic, db, lock_row, select_for_update
from ritpas.memberships.companies import normalize_invite_code, rotate_invite_code
from ritpas.memberships.errors import AlreadyLinkedError, InvalidInviteCodeError
from ritpas.policies.service import get_default_policy, set_policy
from ritpas.sessions import service as sessions_service


@atomic()
def link_company(user: User, invite_code: str) -> User:
    """Give the user the company's default policy and a card. A repeated call changes nothing."""
    accounts_service.lock_active_user(user)
    company = db.session.scalar(
        select_for_update(Company).filter_by(invite_code=normalize_invite_code(invite_code))
    )
    if company is None:
        raise InvalidInviteCodeError
    if user.company_id == company.id:
        return user
    if user.company_id is not None:
        raise AlreadyLinkedError

    user.company = company
    if user.email == company.pending_admin_email:
        user.role = Role.ADMIN
        company.pending_admin_email = None
    set_policy(user.id, get_default_policy(company.id))
    cards_service.issue_card(user)
    return user


@atomic()
def deactivate_user(user: User) -> None:
    """End the user's access, open sessions and means of payment. A repeat changes nothing."""
    lock_row(user)
    if not user.is_active:
        return
    user.deactivated_at = get_current_time()
    revoke_auth_sessions(AuthSession.user_id == user.id)
    if user.company is not None:
        sessions_service.stop_open_sessions(user)
        cards_service.block_cards_of_user(user)
        charge_tokens_service.block_tokens_of_user(user)
        # The user knows the current code, and could link a new account with it.
        rotate_invite_code(user.company)


@atomic()
def delete_account(user: User) -> None:
    """Erase the user's personal data. Financial records stay, under the anonymous user ID."""
    deactivate_user(user)
    sessions_service.erase_personal_data(user)
    charge_tokens_service.erase_personal_data(user)
    claims_service.erase_personal_data(user)
    accounts_service.erase_personal_data(user)
