"""The Commands module, Sender interface: the `response_url` of each command."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from ritpas.sessions.ocpi_commands import CommandType, receive_command_result
from ritpas.sessions.ocpi_schemas import OcpiCommandReply
from ritpas.webhooks.ocpi.transport import (
    build_ocpi_response,
    get_current_operator,
    read_json_object,
)

blueprint = APIBlueprint("commands", __name__, enable_openapi=False)


@blueprint.post("/<any(START_SESSION, STOP_SESSION):command>/<uuid:command_id>")
def post_command_result(command: str, command_id: UUID) -> Response:
    result = OcpiCommandReply.model_validate(read_json_object()).result
    receive_command_result(get_current_operator(), CommandType(command), command_id, result)
    return build_ocpi_response()
