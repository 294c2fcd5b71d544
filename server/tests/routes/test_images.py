import pytest

IMAGE_URL = "/images/napoletana.webp"


def test_serves_a_webp_image_for_every_recipe(client):
    recipes = client.get("/catalog.json").json()["recipes"]

    responses = [client.get(recipe["imageUrl"]) for recipe in recipes]

    assert {response.headers["Content-Type"] for response in responses} == {"image/webp"}
    assert {response.content[8:12] for response in responses} == {b"WEBP"}


def test_allows_caching_for_one_day(client):
    assert client.get(IMAGE_URL).headers["Cache-Control"] == "public, max-age=86400"


def test_answers_304_for_an_unchanged_image(client):
    etag = client.get(IMAGE_URL).headers["ETag"]

    assert client.get(IMAGE_URL, headers={"If-None-Match": etag}).status_code == 304


def test_does_not_gzip_an_image(client):
    assert "Content-Encoding" not in client.get(IMAGE_URL, headers={"Accept-Encoding": "gzip"}).headers


@pytest.mark.parametrize("path", ["/images/", "/images/missing.webp", "/images/%2e%2e/settings.py"])
def test_answers_404_for_a_path_that_is_not_an_image(client, path):
    assert client.get(path).status_code == 404
