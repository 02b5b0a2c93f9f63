from apiflask import APIBlueprint

from ritpas.core.realtime import CacheTag

blueprint = APIBlueprint("license_plates", __name__, tag=CacheTag.LICENSE_PLATES)
