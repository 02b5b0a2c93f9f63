from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("budgets", __name__, tag=CacheTag.BUDGETS)
