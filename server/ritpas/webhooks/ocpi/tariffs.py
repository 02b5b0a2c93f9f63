from apiflask import APIBlueprint
from flask import Response, request

from ritpas.locations import ocpi_receiver
from ritpas.locations.ocpi_ids import derive_tariff_id
from ritpas.webhooks.ocpi.transport import (
    build_ocpi_response,
    check_identifiers,
    get_current_operator_id,
    read_json_object,
    read_patch_object,
)

blueprint = APIBlueprint("tariffs", __name__, enable_openapi=False)

TARIFF_RULE = "/<country_code>/<party_id>/<ocpi_id>"


@blueprint.get(TARIFF_RULE)
def get_tariff(**segments: str) -> Response:
    return build_ocpi_response(ocpi_receiver.get_tariff(derive_tariff_id(**segments)))


@blueprint.route(TARIFF_RULE, methods=["PUT", "PATCH"])
def write_tariff(country_code: str, party_id: str, ocpi_id: str) -> Response:
    """OCPI 2.2.1 defines only PUT; PATCH is accepted as in OCPI 2.1.1."""
    if request.method == "PATCH":
        tariff_id = derive_tariff_id(country_code, party_id, ocpi_id)
        document = ocpi_receiver.get_tariff(tariff_id) | read_patch_object()
    else:
        document = read_json_object()
    check_identifiers(document, country_code=country_code, party_id=party_id, id=ocpi_id)
    ocpi_receiver.put_tariff(get_current_operator_id(), document)
    return build_ocpi_response()


@blueprint.delete(TARIFF_RULE)
def delete_tariff(**segments: str) -> Response:
    ocpi_receiver.delete_tariff(derive_tariff_id(**segments))
    return build_ocpi_response()
