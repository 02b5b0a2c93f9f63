from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("sessions", __name__, tag=CacheTag.SESSIONS)
