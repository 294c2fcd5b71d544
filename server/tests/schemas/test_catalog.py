import json

import pytest
from pydantic import ValidationError

from panetto_server.schemas.catalog import Catalog, Recipe
from tests.factories import build_recipe, build_step


def test_accepts_a_recipe_with_only_the_required_fields():
    assert Recipe.model_validate(build_recipe()).model_dump(exclude_unset=True) == build_recipe()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("defaultHydration", 49.9),
        ("defaultHydration", 85.1),
        ("defaultSalt", 1.4),
        ("defaultSalt", 3.6),
        ("defaultBallWeight", 149),
        ("defaultBallWeight", 401),
        ("oilPct", -0.1),
        ("oilPct", 10.1),
        ("minRiseH", 0.5),
        ("maxRiseH", 73),
        ("recommendedRoomTempC", 3),
        ("recommendedRoomTempC", 31),
        ("steps", []),
        ("steps", [build_step(durationMin=0)]),
    ],
)
def test_rejects_a_value_outside_its_range(field_name, value):
    with pytest.raises(ValidationError, match=field_name):
        Recipe.model_validate(build_recipe(**{field_name: value}))


@pytest.mark.parametrize("keyword", ["additionalProperties", "minLength", "maxLength", "pattern", "format"])
def test_published_schema_omits_keywords_that_the_app_validator_must_not_use(keyword):
    assert f'"{keyword}"' not in json.dumps(Catalog.model_json_schema(mode="serialization"))
