"""`python -m faults [FAULT]...` injects faults during traffic, then checks every record."""

import signal
import time
from collections.abc import Iterator, Sequence
from contextlib import suppress

import click

from benchmarks.measurements import Measurement
from benchmarks.stack import create_stack
from faults.app_client import wait_for_result
from faults.deployment import DEV_DIRECTORY, Deployment
from faults.initial_data import create_initial_data
from faults.injection import INJECTOR_BY_FAULT_NAME
from faults.reconciliation import reconcile_records
from faults.traffic import Traffic
from faults.workflows import pay_with_card, stop_active_sessions

LOG_FILE = DEV_DIRECTORY / ".cache" / "faults.log"


def measure_card_payments(
    traffic: Traffic, start_seconds: float, end_seconds: float
) -> Measurement:
    payments = [
        attempt
        for attempt in traffic.attempts
        if attempt.workflow is pay_with_card
        and start_seconds <= attempt.start_seconds <= end_seconds
    ]
    approved_percent = 100 * sum(payment.is_successful for payment in payments) / len(payments)
    longest_seconds = max(payment.end_seconds - payment.start_seconds for payment in payments)
    detail = f"{len(payments)} payments; the slowest took {longest_seconds * 1000:.0f} ms"
    name = "  card payments approved during the fault"
    return Measurement(name, approved_percent, "%", at_least=100, detail=detail)


def inject_fault(name: str, deployment: Deployment, traffic: Traffic) -> Iterator[Measurement]:
    traffic.renew_access_tokens()
    start_seconds = time.monotonic()
    INJECTOR_BY_FAULT_NAME[name](deployment)
    end_seconds = time.monotonic()
    wait_for_result(lambda: traffic.has_recovered_since(end_seconds))
    yield Measurement(f"{name}: all workflows work after", time.monotonic() - end_seconds, "s")
    if name.startswith("redis-"):
        yield measure_card_payments(traffic, start_seconds, end_seconds)


def wait_until_reconciled(deployment: Deployment, traffic: Traffic) -> None:
    """Give the retries and the periodic pulls their time. The caller reports what remains."""

    def is_reconciled() -> bool:
        for driver in traffic.drivers:
            stop_active_sessions(driver)
        return all(item.meets_target for item in reconcile_records(deployment, traffic.drivers))

    with suppress(TimeoutError):
        wait_for_result(is_reconciled)


def run_faults(fault_names: Sequence[str]) -> Iterator[Measurement]:
    with LOG_FILE.open("wb") as log_file, create_stack(log_file) as stack:
        deployment = Deployment(stack)
        traffic = Traffic(deployment, create_initial_data(stack))
        with traffic.run_drivers():
            wait_for_result(lambda: traffic.has_recovered_since(0))
            for name in fault_names:
                yield from inject_fault(name, deployment, traffic)
        wait_until_reconciled(deployment, traffic)
        yield from reconcile_records(deployment, traffic.drivers)
    exception_count = LOG_FILE.read_text().count('"event": "unhandled_exception"')
    yield Measurement("Answered with 500 instead of 503", exception_count, "requests", at_most=0)


@click.command()
@click.argument("fault_names", nargs=-1, type=click.Choice(list(INJECTOR_BY_FAULT_NAME)))
def check_fault_tolerance(fault_names: tuple[str, ...]) -> None:
    """Inject the named faults, or all, into a temporary deployment on loopback."""
    # Lets the stack stop its processes and drop its database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    click.echo(f"The processes log to {LOG_FILE}")
    failure_count = 0
    for measurement in run_faults(fault_names or list(INJECTOR_BY_FAULT_NAME)):
        click.echo(measurement.format_line())
        failure_count += not measurement.meets_target
    if failure_count:
        raise click.ClickException(f"{failure_count} of the checks failed.")


if __name__ == "__main__":
    check_fault_tolerance()
