"""Reads the catalog from the manifest and the recipe files."""

from collections.abc import Collection, Iterable
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from pydantic_core import from_json

from panetto_server.catalog.rules import Violation, find_violations
from panetto_server.schemas.base import CamelCaseModel
from panetto_server.schemas.catalog import Catalog, Recipe, Version

CONTENT_DIRECTORY = Path(__file__).parent.parent
ROOT_FIELD_PATH = "(root)"

ModelT = TypeVar("ModelT", bound=BaseModel)


class CatalogManifest(CamelCaseModel):
    version: Version
    recipe_ids: list[str]


class CatalogError(Exception):
    """A catalog file is invalid. The message has one `file: field: reason` line per violation."""

    def __init__(self, path: Path, violations: Iterable[Violation]) -> None:
        super().__init__("\n".join(f"{path}: {field_path}: {message}" for field_path, message in violations))


def load_catalog(content_directory: Path = CONTENT_DIRECTORY) -> Catalog:
    """Return the recipes in manifest order, or raise `CatalogError` for the first invalid file."""
    recipe_paths = {path.stem: path for path in sorted(content_directory.glob("recipes/*.json"))}
    image_urls = {f"/images/{path.name}" for path in content_directory.glob("images/*")}
    manifest = _load_manifest(content_directory / "catalog_manifest.json", recipe_paths.keys())
    recipes = [_load_recipe(recipe_paths[recipe_id], image_urls) for recipe_id in manifest.recipe_ids]
    return Catalog(version=manifest.version, recipes=recipes)


def _load_manifest(path: Path, recipe_file_ids: Collection[str]) -> CatalogManifest:
    manifest = _parse_file(path, CatalogManifest)
    for recipe_id in [*manifest.recipe_ids, *recipe_file_ids]:
        file_name = f"recipes/{recipe_id}.json"
        entry_count = manifest.recipe_ids.count(recipe_id)
        if recipe_id not in recipe_file_ids:
            raise CatalogError(path, [Violation("recipeIds", f"{file_name} does not exist")])
        if entry_count != 1:
            raise CatalogError(path, [Violation("recipeIds", f"Expected 1 entry for {file_name}, got {entry_count}")])
    return manifest


def _load_recipe(path: Path, image_urls: Collection[str]) -> Recipe:
    recipe = _parse_file(path, Recipe)
    if violations := list(find_violations(recipe, expected_id=path.stem, image_urls=image_urls)):
        raise CatalogError(path, violations)
    return recipe


def _parse_file(path: Path, model: type[ModelT]) -> ModelT:
    try:
        document = from_json(path.read_bytes(), allow_inf_nan=False)
    except ValueError as error:
        raise CatalogError(path, [Violation(ROOT_FIELD_PATH, f"Invalid JSON: {error}")]) from None
    try:
        return model.model_validate(document, strict=True, extra="forbid")
    except ValidationError as error:
        violations = [
            Violation(".".join(map(str, detail["loc"])) or ROOT_FIELD_PATH, detail["msg"]) for detail in error.errors()
        ]
        raise CatalogError(path, violations) from None
