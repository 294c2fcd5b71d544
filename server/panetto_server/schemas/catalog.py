"""The response of GET /catalog.json.

The app's recipe validator is generated from these schemas. They allow unknown fields, so that an installed app accepts
a newer catalog, and have no string constraints, which would make that validator depend on Ajv's runtime.
"""

from typing import Annotated, Literal

from pydantic import Field

from panetto_server.schemas.base import CamelCaseModel

Version = Annotated[int, Field(ge=1)]
RiseHours = Annotated[float, Field(ge=1, le=72)]


class RecipeStepTranslation(CamelCaseModel):
    title: str | None = None
    text: str | None = None
    readiness_text: str | None = None
    troubleshooting_text: str | None = None


class RecipeStepTranslations(CamelCaseModel):
    de: RecipeStepTranslation | None = None


class RecipeStep(CamelCaseModel):
    index: int = Field(ge=0)
    kind: Literal["mix", "rest", "fold", "bulk", "ball", "proof", "stretch", "bake"]
    title: str | None = None
    text: str
    duration_min: int | None = Field(default=None, ge=1)
    """Timer duration in minutes. Null for an untimed step."""
    active_duration_min: int | None = Field(default=None, ge=0)
    """Working time of an untimed step in minutes."""
    readiness_text: str | None = None
    troubleshooting_text: str | None = None
    illustration_id: str | None = None
    """An illustration bundled in the app. Defaults to `kind`; `imageUrl` takes precedence."""
    image_url: str | None = None
    translations: RecipeStepTranslations | None = None


class RecipeTranslation(CamelCaseModel):
    title: str | None = None
    description: str | None = None
    flour_name: str | None = None
    flour_advice: str | None = None
    equipment: str | None = None
    toppings: str | None = None


class RecipeTranslations(CamelCaseModel):
    de: RecipeTranslation | None = None


class Recipe(CamelCaseModel):
    id: str
    version: Version
    title: str
    style: Literal["neapolitan", "same_day", "pan", "other"]
    description: str | None = None
    image_url: str | None = None
    """An absolute or root-relative URL."""
    difficulty: Literal["easy", "medium", "hard"] | None = None
    default_hydration: float = Field(ge=50, le=85)
    """Water as a percentage of the flour weight."""
    default_salt: float = Field(ge=1.5, le=3.5)
    """Salt as a percentage of the flour weight."""
    oil_pct: float = Field(ge=0, le=10)
    """Oil as a percentage of the flour weight."""
    default_ball_weight: int = Field(ge=150, le=400)
    """Grams."""
    min_rise_h: RiseHours
    max_rise_h: RiseHours
    recommended_rise_h: RiseHours | None = None
    recommended_room_temp_c: float | None = Field(default=None, ge=4, le=30)
    oven_temp_c: float | None = Field(default=None, ge=100, le=550)
    flour_name: str | None = None
    flour_advice: str | None = None
    equipment: str | None = None
    toppings: str | None = None
    translations: RecipeTranslations | None = None
    steps: list[RecipeStep] = Field(min_length=1)


class Catalog(CamelCaseModel):
    version: Version
    recipes: list[Recipe]
    """In display order."""
