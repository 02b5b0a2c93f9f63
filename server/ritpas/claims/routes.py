from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("claims", __name__, tag=CacheTag.CLAIMS)
