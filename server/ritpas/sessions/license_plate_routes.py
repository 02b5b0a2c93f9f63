from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from ritpas.accounts.authentication import get_current_user, linked_user_auth
from ritpas.core.realtime import CacheTag
from ritpas.sessions import license_plates
from ritpas.sessions.schemas import (
    LicensePlateListResponse,
    LicensePlateRequest,
    LicensePlateResponse,
)

blueprint = APIBlueprint("license_plates", __name__, tag=CacheTag.LICENSE_PLATES)


@blueprint.get("/license-plates")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(LicensePlateListResponse)
def list_license_plates() -> LicensePlateListResponse:
    """List the user's saved licence plates, most recently used first."""
    return LicensePlateListResponse(items=license_plates.list_license_plates(get_current_user()))


@blueprint.post("/license-plates")
@blueprint.auth_required(linked_user_auth)
@blueprint.input(LicensePlateRequest, arg_name="body")
@blueprint.output(LicensePlateResponse, status_code=201)
def save_license_plate(body: LicensePlateRequest) -> LicensePlateResponse:
    """Save a licence plate, typed in any case and with any separators."""
    user = get_current_user()
    plate = license_plates.save_license_plate(user, body.license_plate, body.country_code)
    return LicensePlateResponse.model_validate(plate)


@blueprint.delete("/license-plates/<uuid:plate_id>")
@blueprint.auth_required(linked_user_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_license_plate(plate_id: UUID) -> Response:
    """Remove a saved licence plate. Sessions keep their copy."""
    license_plates.delete_license_plate(get_current_user(), plate_id)
    return Response(status=204)
