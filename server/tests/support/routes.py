import re
from uuid import uuid4

from flask import current_app


def list_routes():
    """Return every route of the URL map as `METHOD /rule`."""
    return {
        f"{method} {rule.rule}"
        for rule in current_app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def call_route(client, route, resource_id=None, **request_options):
    """Call `route` with `resource_id` for each path parameter, or an enumeration's first value."""
    method, rule = route.split(" ", 1)
    path = re.sub(r"<any\((\w+).*?>", r"\1", rule)
    path = re.sub(r"<.*?>", str(resource_id or uuid4()), path)
    return client.open(path, method=method, **request_options)
