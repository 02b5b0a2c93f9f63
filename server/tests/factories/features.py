"""GeoJSON features in the format of `flask locations import`."""


def build_point(lon=5.11, lat=52.09):
    return {"type": "Point", "coordinates": [lon, lat]}


def build_rectangle(west, south, east, north):
    ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]
    return {"type": "Polygon", "coordinates": [ring]}


def build_feature(**overrides):
    geometry = overrides.pop("geometry", build_point())
    properties = {"id": "F1", "type": "fuel", "name": "Tankpunt", "countryCode": "NL"} | overrides
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_zone_feature(zone_code, geometry):
    return build_feature(id=zone_code, type="park_zone", zoneCode=zone_code, geometry=geometry)
