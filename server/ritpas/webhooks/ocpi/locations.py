from apiflask import APIBlueprint

blueprint = APIBlueprint("locations", __name__, enable_openapi=False)
