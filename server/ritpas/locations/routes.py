from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("locations", __name__, tag=CacheTag.LOCATIONS)
