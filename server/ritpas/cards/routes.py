from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("cards", __name__, tag=CacheTag.CARD)
