from apiflask import APIBlueprint

blueprint = APIBlueprint("tariffs", __name__, enable_openapi=False)
