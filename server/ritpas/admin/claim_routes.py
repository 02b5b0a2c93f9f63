from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("admin_claims", __name__, tag=CacheTag.ADMIN)
