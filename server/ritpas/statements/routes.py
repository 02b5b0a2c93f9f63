from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response, render_template, request

from ritpas.accounts.authentication import get_current_user, get_current_user_key, linked_user_auth
from ritpas.accounts.models import Locale
from ritpas.clients.registry import get_clients
from ritpas.core.database import release_connection
from ritpas.core.rate_limits import limiter
from ritpas.core.realtime import CacheTag
from ritpas.statements import service
from ritpas.statements.schemas import StatementRequest, StatementResponse

blueprint = APIBlueprint(
    "statements", __name__, tag=CacheTag.STATEMENTS, template_folder="templates"
)


@blueprint.post("/statements")
@blueprint.auth_required(linked_user_auth)
@limiter.limit("20 per hour", key_func=get_current_user_key)
@blueprint.input(StatementRequest, arg_name="body")
@blueprint.output(StatementResponse, status_code=202)
def request_statement(body: StatementRequest) -> StatementResponse:
    """E-mail the user a download link to the statement of a month or a quarter."""
    statement = service.request_statement(get_current_user(), body.period)
    return StatementResponse.model_validate(statement)


@blueprint.get("/statements/download")
@blueprint.doc(hide=True)
def download_statement() -> Response:
    """The target of the e-mail's link. The token in the link is the only credential."""
    statement = service.find_downloadable_statement(request.args.get("token", ""))
    if statement is None:
        locale = request.accept_languages.best_match(list(Locale), default=Locale.NL)
        page = render_template("expired_statement_page.html", locale=locale)
        return Response(page, HTTPStatus.NOT_FOUND)

    release_connection()
    file_storage = get_clients().file_storage
    return Response(
        file_storage.stream_file(statement.archive_path),
        mimetype="application/zip",
        headers={
            "Content-Disposition": f'attachment; filename="{statement.file_stem}.zip"',
            "Content-Length": str(file_storage.get_file_size(statement.archive_path)),
        },
    )
