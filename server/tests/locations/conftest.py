import json

import pytest

from tests.factories.operators import create_operator_client, get_or_create_operator


@pytest.fixture
def operator_client():
    return create_operator_client(get_or_create_operator())


@pytest.fixture
def import_bytes(run_command, tmp_path):
    def run_import(content, *options):
        path = tmp_path / "locations.geojson"
        path.write_bytes(content)
        return run_command("locations", "import", str(path), *options)

    return run_import


@pytest.fixture
def import_features(import_bytes):
    def run_import(features, *options):
        collection = {"type": "FeatureCollection", "features": features}
        return import_bytes(json.dumps(collection).encode(), *options)

    return run_import
