from apiflask import APIBlueprint

blueprint = APIBlueprint("credentials", __name__, enable_openapi=False)
