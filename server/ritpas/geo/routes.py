from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("geo", __name__, tag=CacheTag.GEO)
