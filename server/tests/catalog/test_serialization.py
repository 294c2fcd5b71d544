from panetto_server.catalog.serialization import serialize_catalog
from panetto_server.schemas.catalog import Catalog
from tests.factories import build_recipe


def compute_etag(recipe):
    return serialize_catalog(Catalog.model_validate({"version": 1, "recipes": [recipe]})).etag


def test_equal_catalogs_have_the_same_etag():
    assert compute_etag(build_recipe()) == compute_etag(build_recipe())


def test_changed_text_changes_the_etag_without_a_new_version():
    assert compute_etag(build_recipe(title="Neapolitan")) != compute_etag(build_recipe())
