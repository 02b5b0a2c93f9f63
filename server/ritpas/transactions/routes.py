from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("transactions", __name__, tag=CacheTag.TRANSACTIONS)
