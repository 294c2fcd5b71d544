"""Builders of valid JSON documents. Keyword arguments override fields."""

INSTALL_ID = "0b7e7c5e-6f0a-4c57-9d6b-2f3a8a1c9e41"


def build_event(**overrides):
    return {"installId": INSTALL_ID, "name": "recipe_opened", **overrides}


def build_batch(event_count=1):
    return {"events": [build_event()] * event_count}


def build_step(**overrides):
    return {"index": 0, "kind": "mix", "text": "Mix flour and water.", "durationMin": None, **overrides}


def build_recipe(**overrides):
    """Return a recipe with only the required fields."""
    return {
        "id": "napoletana",
        "version": 2,
        "title": "Napoletana",
        "style": "neapolitan",
        "defaultHydration": 62,
        "defaultSalt": 2.8,
        "defaultBallWeight": 250,
        "minRiseH": 8,
        "maxRiseH": 48,
        "oilPct": 0,
        "steps": [build_step()],
        **overrides,
    }
