import pytest


@pytest.fixture
def etag(client):
    return client.get("/catalog.json").headers["ETag"]


def test_lists_the_recipes_in_display_order(client):
    recipe_ids = [recipe["id"] for recipe in client.get("/catalog.json").json()["recipes"]]

    assert recipe_ids == ["napoletana", "same-day", "type-405", "after-work", "pan", "new-york"]


@pytest.mark.parametrize("accept_encoding", ["gzip", "identity"])
def test_requires_revalidation_for_each_encoding(client, accept_encoding):
    headers = client.get("/catalog.json", headers={"Accept-Encoding": accept_encoding}).headers

    assert (headers["Cache-Control"], headers["Vary"]) == ("no-cache", "Accept-Encoding, Origin")


@pytest.mark.parametrize(("accept_encoding", "expected_encoding"), [("br, gzip", "gzip"), ("identity", None)])
def test_compresses_only_when_the_client_accepts_gzip(client, accept_encoding, expected_encoding):
    response = client.get("/catalog.json", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.headers["Content-Type"] == "application/json"
    assert list(response.json()) == ["version", "recipes"]


@pytest.mark.parametrize("header_template", ["{tag}", "W/{tag}", '"outdated", W/{tag}', '{tag},"outdated"', "*"])
def test_answers_304_when_the_etag_matches(client, etag, header_template):
    if_none_match = header_template.format(tag=etag.removeprefix("W/"))

    response = client.get("/catalog.json", headers={"If-None-Match": if_none_match})

    assert (response.status_code, response.content) == (304, b"")


@pytest.mark.parametrize("header_name", ["ETag", "Cache-Control", "Vary"])
def test_repeats_the_cache_headers_in_a_304(client, etag, header_name):
    response = client.get("/catalog.json", headers={"If-None-Match": etag})

    assert response.headers[header_name] == client.get("/catalog.json").headers[header_name]


def test_answers_200_when_the_etag_is_outdated(client):
    assert client.get("/catalog.json", headers={"If-None-Match": 'W/"outdated"'}).status_code == 200


def test_answers_head_with_the_etag(client, etag):
    assert client.head("/catalog.json").headers["ETag"] == etag
