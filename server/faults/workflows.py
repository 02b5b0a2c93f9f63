"""What drivers do. Each workflow returns whether it reached its goal."""

import random
import time
from collections.abc import Callable
from contextlib import closing
from dataclasses import dataclass, field
from uuid import UUID, uuid4

import httpx
from websocket import WebSocketException

from benchmarks.sockets import EVENT_PREFIX, open_socket
from faults.app_client import AppClient, wait_for_result
from faults.deployment import Deployment
from faults.initial_data import InitialData
from tests.factories.claims import PHOTO, build_claim_body
from tests.sessions.support import build_charging_request, build_parking_request

AMOUNT_RANGE_CENTS = (100, 9000)
ROUTE_PARAMS = {
    "originLat": 52.09,
    "originLon": 5.11,
    "destinationLat": 52.16,
    "destinationLon": 5.39,
}


@dataclass
class Driver:
    deployment: Deployment
    data: InitialData
    app: AppClient
    user_id: UUID
    card_id: UUID
    # The amounts that the issuer has confirmed as paid.
    payment_amounts: list[int] = field(default_factory=list)
    claim_amount_by_key: dict[str, int] = field(default_factory=dict)


Workflow = Callable[[Driver], bool]


def stop_active_sessions(driver: Driver) -> None:
    """Stop the sessions that started late. Retrying a failed stop is left to the server."""
    for session in driver.app.send_request("GET", "/sessions?open=true")["items"]:
        if session["state"] == "active":
            driver.app.send_request("POST", f"/sessions/{session['id']}/stop")


def run_session(driver: Driver, start_request: dict[str, str]) -> bool:
    stop_active_sessions(driver)
    path = f"/sessions/{driver.app.send_request('POST', '/sessions', json=start_request)['id']}"
    driver.app.poll_until(path, lambda session: session["state"] != "starting")
    time.sleep(random.uniform(1, 4))
    driver.app.send_request("POST", f"{path}/stop")
    session = driver.app.poll_until(path, lambda session: session["state"] != "stopping")
    return session["state"] == "ended"


def charge_car(driver: Driver) -> bool:
    return run_session(driver, build_charging_request(random.choice(driver.data.connectors)))


def park_car(driver: Driver) -> bool:
    return run_session(driver, build_parking_request(driver.data.zone))


def pay_with_card(driver: Driver) -> bool:
    payment = {
        "cardId": str(driver.card_id),
        "type": random.choice(["fuel", "garage", "wash"]),
        "amountCents": random.randint(*AMOUNT_RANGE_CENTS),
    }
    response = driver.deployment.simulators.post("/card-issuer/control/payments", json=payment)
    is_approved = response.raise_for_status().json()["decision"] == "approved"
    if is_approved:
        driver.payment_amounts.append(payment["amountCents"])
    return is_approved


def submit_claim(driver: Driver) -> bool:
    body = build_claim_body(amountCents=random.randint(*AMOUNT_RANGE_CENTS))
    driver.claim_amount_by_key[body["idempotencyKey"]] = body["amountCents"]
    path = f"/claims/{driver.app.send_request('POST', '/claims', json=body)['id']}/receipt"
    claim = driver.app.send_request("POST", path, files={"file": ("photo.jpg", PHOTO)})
    return claim["status"] == "submitted"


def create_account(driver: Driver) -> bool:
    """Sign in by e-mail, link to the company, and wait until the issuer has created the card."""
    app = AppClient(driver.deployment.api.url)
    email = f"{uuid4().hex}@voorbeeld.example"
    app.send_request("POST", "/auth/magic", json={"email": email})
    inbox_path = f"/mail/control/messages?to={email}"
    messages = wait_for_result(lambda: driver.deployment.simulators.get(inbox_path).json())
    code = httpx.URL(messages[0]["link"]).params["code"]
    tokens = app.send_request("POST", "/auth/magic/redeem", json={"code": code})
    app.access_token = tokens["accessToken"]
    app.send_request("PATCH", "/me", json={"name": "Sanne Visser"})
    invite_code = driver.data.company.invite_code
    app.send_request("POST", "/auth/link-company", json={"inviteCode": invite_code})
    return app.poll_until("/card", lambda card: card["last4"])["status"] == "active"


def plan_route(driver: Driver) -> bool:
    destinations = driver.app.send_request("GET", "/geo/search?q=Amersfoort")["items"]
    route = driver.app.send_request("GET", "/geo/route", params=ROUTE_PARAMS)
    return bool(destinations and route["coordinates"])


def receive_socket_event(driver: Driver) -> bool:
    try:
        with closing(open_socket(driver.deployment.api.url, driver.app.access_token)) as socket:
            driver.app.send_request("PATCH", "/me", json={"locale": "en"})
            return socket.recv().startswith(EVENT_PREFIX)
    except (OSError, WebSocketException):
        return False
