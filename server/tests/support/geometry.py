"""Reference geometry for tests, independent of the server's formulas."""

import math

from hypothesis import HealthCheck, Phase, settings

from ritpas.core.database import db
from tests.support.database import delete_all_rows

EARTH_RADIUS_METERS = 6_371_008.8

# The examples of one test share the fixtures, so each starts with `reset_database`.
# They are generated from seeds, which shrinking cannot simplify.
database_property_settings = settings(
    max_examples=10,
    deadline=None,
    derandomize=True,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def reset_database():
    db.session.remove()
    delete_all_rows()


def offset_position(lat, lon, north_meters=0, east_meters=0):
    parallel_radius = EARTH_RADIUS_METERS * math.cos(math.radians(lat))
    return {
        "lat": lat + math.degrees(north_meters / EARTH_RADIUS_METERS),
        "lon": lon + math.degrees(east_meters / parallel_radius),
    }


def convert_to_cartesian(lat, lon):
    """Up to 50 km, the distance between two results is within 1 m of the great-circle distance."""
    parallel_radius = EARTH_RADIUS_METERS * math.cos(math.radians(lat))
    return (
        parallel_radius * math.cos(math.radians(lon)),
        parallel_radius * math.sin(math.radians(lon)),
        EARTH_RADIUS_METERS * math.sin(math.radians(lat)),
    )
