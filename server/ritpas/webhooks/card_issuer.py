from apiflask import APIBlueprint

blueprint = APIBlueprint("card_issuer", __name__, enable_openapi=False)
