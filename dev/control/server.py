"""Back-office actions over HTTP, for the preview's controls and the end-to-end tests.

It is a separate loopback process, so the API under test has no such routes.
"""

from typing import Any
from uuid import UUID, uuid4

from flask import Flask, Response, abort, request

from ritpas.accounts.auth_sessions import create_auth_session
from ritpas.accounts.models import Locale, Role, User
from ritpas.accounts.passwords import hash_password
from ritpas.claims.images import decode_image, encode_jpeg
from ritpas.cli import app as ritpas_app
from ritpas.core.database import atomic, db, lock_row
from ritpas.memberships import companies
from ritpas.memberships.schemas import CompanyDetails
from ritpas.memberships.service import link_company
from ritpas.policies.schemas import PolicySettings
from ritpas.policies.service import set_policy

JsonObject = dict[str, Any]

app = Flask(__name__)
app.config["TRUSTED_HOSTS"] = ["127.0.0.1"]


@app.before_request
def require_local_request() -> None:
    """Refuse what another web page sends through the developer's browser."""
    if request.headers.get("Sec-Fetch-Site") in {"cross-site", "same-site"}:
        abort(403)


@app.get("/health")
def check_health() -> JsonObject:
    return {}


@app.post("/companies")
def create_company() -> JsonObject:
    body = request.get_json()
    details = CompanyDetails(
        name=body["name"],
        admin_email=f"{uuid4().hex}@example.com",
        address="Stationsplein 12",
        postal_code="3511 ED",
        city="Utrecht",
    )
    with ritpas_app.app_context():
        company = companies.create_company(details, PolicySettings.model_validate(body["policy"]))
        return {"id": company.id, "name": company.name, "inviteCode": company.invite_code}


@app.post("/users")
def create_user() -> JsonObject:
    body = request.get_json()
    with ritpas_app.app_context(), atomic():
        user = User(
            email=body["email"],
            name=body["name"],
            locale=Locale(body["locale"]),
            role=Role(body["role"]),
            password_hash=hash_password(body["password"]),
        )
        db.session.add(user)
        db.session.flush()
        if "inviteCode" in body:
            link_company(user, body["inviteCode"])
        return {"id": user.id}


@app.post("/tokens")
def create_tokens() -> JsonObject:
    user_id = UUID(request.get_json()["userId"])
    with ritpas_app.app_context():
        return create_auth_session(db.session.get_one(User, user_id)).model_dump(by_alias=True)


@app.put("/users/<uuid:user_id>/policy")
def set_user_policy(user_id: UUID) -> JsonObject:
    policy = PolicySettings.model_validate(request.get_json())
    with ritpas_app.app_context(), atomic():
        lock_row(db.session.get_one(User, user_id))
        set_policy(user_id, policy)
    return {}


@app.post("/jpeg")
def convert_to_jpeg() -> Response:
    return Response(encode_jpeg(decode_image(request.get_data())), mimetype="image/jpeg")


@app.post("/cli")
def run_cli_command() -> tuple[JsonObject, int]:
    """Run `flask ARGS` in this process, which saves the start-up time of a new one."""
    args = request.get_json()["args"]
    with ritpas_app.app_context():
        result = ritpas_app.test_cli_runner().invoke(args=args, catch_exceptions=False)
    return {"output": result.output}, 200 if result.exit_code == 0 else 422
