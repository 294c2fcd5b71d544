import json

import pytest

from panetto_server.catalog.loader import CatalogError, load_catalog
from tests.factories import build_recipe, build_step


@pytest.fixture
def content_directory(tmp_path):
    """A valid catalog with the single recipe `napoletana`."""
    (tmp_path / "recipes").mkdir()
    write_manifest(tmp_path, ["napoletana"])
    write_recipe(tmp_path, build_recipe())
    return tmp_path


def write_manifest(content_directory, recipe_ids):
    (content_directory / "catalog_manifest.json").write_text(json.dumps({"version": 3, "recipeIds": recipe_ids}))


def write_recipe(content_directory, recipe):
    (content_directory / "recipes" / f"{recipe['id']}.json").write_text(json.dumps(recipe))


def test_takes_the_version_from_the_manifest(content_directory):
    assert load_catalog(content_directory).version == 3


def test_takes_the_order_from_the_manifest(content_directory):
    write_recipe(content_directory, build_recipe(id="pan"))
    write_manifest(content_directory, ["pan", "napoletana"])

    assert [recipe.id for recipe in load_catalog(content_directory).recipes] == ["pan", "napoletana"]


@pytest.mark.parametrize(
    ("recipe_ids", "expected_message"),
    [
        (["napoletana", "pan"], "recipes/pan.json does not exist"),
        ([], "Expected 1 entry for recipes/napoletana.json, got 0"),
        (["napoletana", "napoletana"], "Expected 1 entry for recipes/napoletana.json, got 2"),
    ],
)
def test_rejects_a_manifest_that_differs_from_the_files(content_directory, recipe_ids, expected_message):
    write_manifest(content_directory, recipe_ids)

    with pytest.raises(CatalogError, match=f"catalog_manifest.json: recipeIds: {expected_message}"):
        load_catalog(content_directory)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"descripton": "Soft"}, "descripton: Extra inputs are not permitted"),
        ({"flour_name": "Tipo 00"}, "flour_name: Extra inputs are not permitted"),
        ({"steps": [build_step(translations={"de": {"txt": "Mischen"}})]}, "steps.0.translations.de.txt: Extra inputs"),
        ({"defaultHydration": "62"}, "defaultHydration: Input should be a valid number"),
        ({"defaultHydration": 95}, "defaultHydration: Input should be less than or equal to 85"),
        ({"steps": [build_step(index=1)]}, "steps.0.index: Expected 0, got 1"),
    ],
)
def test_names_the_file_and_field_of_an_invalid_recipe(content_directory, overrides, expected_message):
    write_recipe(content_directory, build_recipe(**overrides))

    with pytest.raises(CatalogError, match=f"napoletana.json: {expected_message}"):
        load_catalog(content_directory)


@pytest.mark.parametrize("content", [b'{\n"id": }', b'{\n"id": "\xff"}', b'{\n"oilPct": NaN}'])
def test_names_the_file_and_line_of_malformed_json(content_directory, content):
    (content_directory / "recipes" / "napoletana.json").write_bytes(content)

    with pytest.raises(CatalogError, match=r"napoletana.json: \(root\): Invalid JSON: .* at line 2"):
        load_catalog(content_directory)
