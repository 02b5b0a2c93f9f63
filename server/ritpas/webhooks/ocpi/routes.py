from apiflask import APIBlueprint

blueprint = APIBlueprint("ocpi", __name__, enable_openapi=False)
