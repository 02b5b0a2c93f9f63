from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("charge_tokens", __name__, tag=CacheTag.CHARGE_TOKEN)
