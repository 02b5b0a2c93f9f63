"""The amounts at which a CDR is billed."""

from decimal import Decimal

from ritpas.core.database import db
from ritpas.operators.models import Operator
from ritpas.sessions.billing import FinalCost
from ritpas.sessions.models import ChargeDetailRecord
from ritpas.sessions.ocpi_schemas import OcpiCdr
from ritpas.transactions.models import Transaction


def calculate_debit_cost(cdr: OcpiCdr, operator: Operator, units_per_euro: Decimal) -> FinalCost:
    return FinalCost(
        currency=cdr.currency,
        units_per_euro=units_per_euro,
        cents=cdr.total_cost.get_gross_cents(operator.vat_percent),
        vat_cents=cdr.total_cost.get_vat_cents(),
        kwh=cdr.total_energy,
    )


def calculate_credit_cost(cdr: OcpiCdr, original: ChargeDetailRecord) -> FinalCost:
    """The amounts are negative even if the operator omits the minus sign."""
    units_per_euro = original.units_per_euro
    assert units_per_euro is not None
    original_cost = OcpiCdr.model_validate(original.document).total_cost
    is_full_credit = abs(cdr.total_cost.excl_vat) == original_cost.excl_vat

    if is_full_credit and cdr.total_cost.incl_vat is None:
        # The operator's current `vat_percent` can differ from the rate that was billed.
        billed = db.session.get_one(Transaction, original.transaction_id)
        cents = billed.amount_cents * units_per_euro
        vat_cents = None if billed.vat_cents is None else billed.vat_cents * units_per_euro
    else:
        cents = cdr.total_cost.get_gross_cents(original.operator.vat_percent)
        vat_cents = cdr.total_cost.get_vat_cents()
    return FinalCost(
        currency=cdr.currency,
        units_per_euro=units_per_euro,
        cents=-abs(cents),
        vat_cents=None if vat_cents is None else -abs(vat_cents),
        kwh=-abs(cdr.total_energy),
    )
