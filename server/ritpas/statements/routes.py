from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("statements", __name__, tag=CacheTag.STATEMENTS)
