"""What browsers and phones fetch to open a magic link in the app."""

from urllib.parse import urlencode

from apiflask import APIBlueprint
from flask import Response, jsonify, render_template, request

from ritpas.accounts.models import Locale
from ritpas.core.config import get_settings

ANDROID_PACKAGE_NAME = "nl.ritpas.app"

blueprint = APIBlueprint("links", __name__, enable_openapi=False, template_folder="templates")


@blueprint.get("/sign-in")
def show_sign_in_page() -> str:
    """The page is inert because mail scanners fetch links: only the app's POST consumes a code."""
    query_string = urlencode({"code": request.args.get("code", "")})
    return render_template(
        "sign_in_page.html",
        locale=request.accept_languages.best_match(list(Locale), default=Locale.NL),
        app_url=f"ritpas://sign-in?{query_string}",
    )


@blueprint.get("/.well-known/apple-app-site-association")
def get_apple_site_association() -> Response:
    app_id = get_settings().ios_app_id
    app_ids = [app_id] if app_id else []
    details = [{"appIDs": app_ids, "components": [{"/": "/sign-in"}]}]
    return jsonify({"applinks": {"details": details}, "webcredentials": {"apps": app_ids}})


@blueprint.get("/.well-known/assetlinks.json")
def get_android_asset_links() -> Response:
    target = {
        "namespace": "android_app",
        "package_name": ANDROID_PACKAGE_NAME,
        "sha256_cert_fingerprints": get_settings().android_cert_fingerprints,
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
