"""Rules for recipe files that the published schema does not express."""

import re
from collections.abc import Collection, Iterator
from typing import NamedTuple

from panetto_server.schemas.catalog import Recipe

PLACEHOLDERS = ("{{pizzaCount}}", "{{ballWeight}}", "{{ovenTemp}}")
# Also matches unbalanced braces, as in "{ovenTemp}}" and "ovenTemp}}".
PLACEHOLDER_PATTERN = re.compile(r"\{+[^{}]*\}*|\}+")


class Violation(NamedTuple):
    field_path: str
    message: str


def find_violations(recipe: Recipe, expected_id: str, image_urls: Collection[str]) -> Iterator[Violation]:
    """Yield every violation in `recipe`. `image_urls` holds the root-relative URLs that the server serves."""
    if recipe.id != expected_id:
        yield Violation("id", f"Expected the file name {expected_id!r}, got {recipe.id!r}")
    yield from _check_rise_range(recipe)
    yield from _check_step_indexes(recipe)
    yield from _check_stretch_follows_proof(recipe)
    for field_path, value in _iterate_strings(recipe.model_dump()):
        if field_path.endswith("imageUrl"):
            yield from _check_image_url(field_path, value, image_urls)
        else:
            yield from _check_text(field_path, value)


def _check_rise_range(recipe: Recipe) -> Iterator[Violation]:
    minimum, recommended, maximum = recipe.min_rise_h, recipe.recommended_rise_h, recipe.max_rise_h
    if minimum > maximum:
        yield Violation("minRiseH", f"{minimum:g} is greater than maxRiseH ({maximum:g})")
    elif recommended is not None and not minimum <= recommended <= maximum:
        yield Violation(
            "recommendedRiseH", f"{recommended:g} is not between minRiseH ({minimum:g}) and maxRiseH ({maximum:g})"
        )


def _check_step_indexes(recipe: Recipe) -> Iterator[Violation]:
    for expected_index, step in enumerate(recipe.steps):
        if step.index != expected_index:
            yield Violation(f"steps.{expected_index}.index", f"Expected {expected_index}, got {step.index}")


def _check_stretch_follows_proof(recipe: Recipe) -> Iterator[Violation]:
    # The app scales only the timers before the last stretch step to the rise time.
    last_index_by_kind = {step.kind: index for index, step in enumerate(recipe.steps)}
    proof_index = last_index_by_kind.get("proof", -1)
    if proof_index > last_index_by_kind.get("stretch", -1):
        yield Violation(f"steps.{proof_index}.kind", "The last 'proof' step must be followed by a 'stretch' step")


def _check_image_url(field_path: str, image_url: str, image_urls: Collection[str]) -> Iterator[Violation]:
    if image_url not in image_urls and not image_url.startswith("https://"):
        yield Violation(field_path, f"{image_url!r} is neither a file under /images/ nor an https:// URL")


def _check_text(field_path: str, text: str) -> Iterator[Violation]:
    if not text.strip():
        yield Violation(field_path, "Text must not be blank")
    for placeholder in PLACEHOLDER_PATTERN.findall(text):
        if placeholder not in PLACEHOLDERS:
            yield Violation(field_path, f"Placeholder {placeholder!r} is not one of {', '.join(PLACEHOLDERS)}")


def _iterate_strings(value: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield the dotted field path and the value of every string nested in `value`."""
    if isinstance(value, str):
        yield ".".join(path), value
    elif isinstance(value, dict):
        for key, child in value.items():
            yield from _iterate_strings(child, (*path, key))
    elif isinstance(value, list):
        for index, child in enumerate(value):
            yield from _iterate_strings(child, (*path, str(index)))
