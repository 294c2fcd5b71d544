import pytest

from panetto_server.catalog.rules import find_violations
from panetto_server.schemas.catalog import Recipe
from tests.factories import build_recipe, build_step


def find_invalid_fields(**overrides):
    recipe = Recipe.model_validate(build_recipe(**overrides))
    violations = find_violations(recipe, expected_id="napoletana", image_urls={"/images/napoletana.webp"})
    return [violation.field_path for violation in violations]


def build_steps(*kinds):
    return [build_step(index=index, kind=kind) for index, kind in enumerate(kinds)]


def test_rejects_an_id_that_differs_from_the_file_name():
    assert find_invalid_fields(id="pan") == ["id"]


def test_rejects_a_minimum_rise_above_the_maximum():
    assert find_invalid_fields(minRiseH=9, maxRiseH=8) == ["minRiseH"]


@pytest.mark.parametrize(
    ("rise_hours", "expected_fields"), [(7.5, ["recommendedRiseH"]), (8, []), (48, []), (49, ["recommendedRiseH"])]
)
def test_requires_the_recommended_rise_within_the_range(rise_hours, expected_fields):
    assert find_invalid_fields(minRiseH=8, recommendedRiseH=rise_hours, maxRiseH=48) == expected_fields


def test_rejects_a_gap_in_the_step_indexes():
    assert find_invalid_fields(steps=[build_step(index=0), build_step(index=2)]) == ["steps.1.index"]


def test_accepts_a_stretch_step_after_the_last_proof():
    assert find_invalid_fields(steps=build_steps("proof", "bake", "stretch")) == []


@pytest.mark.parametrize("kinds", [("mix", "bulk", "proof", "bake"), ("proof", "stretch", "proof", "bake")])
def test_rejects_a_last_proof_with_no_later_stretch_step(kinds):
    assert find_invalid_fields(steps=build_steps(*kinds)) == ["steps.2.kind"]


def test_accepts_the_supported_placeholders():
    assert find_invalid_fields(description="{{pizzaCount}} balls of {{ballWeight}} at {{ovenTemp}}") == []


@pytest.mark.parametrize("text", ["{{flour}}", "{ovenTemp}", "{{ovenTemp}", "{{ovenTemp", "ovenTemp}}"])
def test_rejects_an_unknown_or_malformed_placeholder(text):
    step = build_step(translations={"de": {"text": text}})

    assert find_invalid_fields(steps=[step]) == ["steps.0.translations.de.text"]


def test_rejects_blank_text():
    assert find_invalid_fields(title=" ") == ["title"]


@pytest.mark.parametrize("image_url", ["/images/napoletana.webp", "https://images.example/napoletana.webp"])
def test_accepts_a_served_or_https_image_url(image_url):
    assert find_invalid_fields(imageUrl=image_url) == []


def test_rejects_a_recipe_image_url_with_no_file():
    assert find_invalid_fields(imageUrl="/images/missing.webp") == ["imageUrl"]


def test_rejects_a_step_image_url_with_no_file():
    assert find_invalid_fields(steps=[build_step(imageUrl="/images/missing.webp")]) == ["steps.0.imageUrl"]
