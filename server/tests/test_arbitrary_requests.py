"""Property: no request makes the server answer 500. The test client also raises any unhandled exception."""

import json
from urllib.parse import quote

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from tests.factories import build_event

SURROGATES = st.characters(categories=["Cs"])
STRINGS = st.lists(st.characters() | SURROGATES | st.just("\x00"), max_size=10).map("".join)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | STRINGS,
    lambda children: st.lists(children, max_size=3) | st.dictionaries(STRINGS, children, max_size=3),
    max_leaves=6,
)
EVENT_OVERRIDES = st.dictionaries(
    st.sampled_from(["installId", "name"]) | STRINGS, st.uuids().map(str) | JSON_VALUES, max_size=2
)
EVENTS = EVENT_OVERRIDES.map(lambda overrides: build_event() | overrides)
BATCHES = st.fixed_dictionaries({"events": st.lists(EVENTS | JSON_VALUES, max_size=3) | JSON_VALUES})

METHODS = st.sampled_from(["GET", "HEAD", "POST", "PUT", "DELETE", "OPTIONS"])
ROUTE_PATHS = st.sampled_from(["/catalog.json", "/events", "/health", "/images/napoletana.webp"])
HEADER_NAMES = st.sampled_from(
    [
        "Accept-Encoding",
        "Access-Control-Request-Method",
        "Content-Length",
        "Content-Type",
        "Host",
        "If-Modified-Since",
        "If-None-Match",
        "If-Range",
        "Origin",
        "Range",
    ]
)
HEADER_VALUES = st.text(st.characters(codec="utf-8", min_codepoint=32), max_size=30).map(str.encode)
RANGE_BOUNDS = st.just("") | st.integers(-1, 200_000).map(str) | st.integers().map(str)
BYTE_RANGES = st.lists(st.tuples(RANGE_BOUNDS, RANGE_BOUNDS).map("-".join), max_size=4).map(",".join)


def post_body(client, body, content_type="application/json"):
    return client.post("/events", content=body, headers={"Content-Type": content_type})


@given(document=BATCHES | JSON_VALUES)
@example(document={"events": [build_event(name="\ud800")]})
@example(document={"events": [build_event(installId=float("nan"))]})
@example(document={"events": [], "\ud800": "\x00"})
def test_any_json_document_is_accepted_or_rejected(client, document):
    assert post_body(client, json.dumps(document)).status_code in {200, 422}


@given(body=st.binary(), content_type=st.sampled_from(["application/json", "text/plain", "multipart/form-data"]))
@example(body=b'{"events": "\xff"}', content_type="application/json")
@example(body=b"\xff", content_type="text/plain")
def test_arbitrary_bytes_are_rejected(client, body, content_type):
    assert post_body(client, body, content_type).status_code in {400, 422}


@pytest.mark.parametrize("depth", [100, 900, 16_000])
def test_deeply_nested_json_is_rejected(client, depth):
    assert post_body(client, '{"events": ' + "[" * depth + "]" * depth + "}").status_code in {400, 422}


@pytest.mark.parametrize("digit_count", [400, 30_000])
def test_a_huge_integer_is_rejected(client, digit_count):
    assert post_body(client, '{"events": ' + "9" * digit_count + "}").status_code in {400, 422}


@given(method=METHODS, prefix=st.sampled_from(["/", "/images/", "/catalog.json?"]), suffix=st.text() | st.binary())
@example(method="GET", prefix="/images/", suffix="\x00")
@example(method="GET", prefix="/images/", suffix="a" * 5000)
@example(method="GET", prefix="/images/", suffix="napoletana.webp/child")
@example(method="GET", prefix="/images/", suffix=b"\xed\xa0\x80")
def test_no_path_causes_a_server_error(client, method, prefix, suffix):
    assert client.request(method, prefix + quote(suffix, safe="")).status_code < 500


@given(method=METHODS, path=ROUTE_PATHS, headers=st.dictionaries(HEADER_NAMES, HEADER_VALUES))
@example(method="POST", path="/events", headers={"Content-Length": b"9" * 5000})
@example(method="GET", path="/health/", headers={"Host": b"["})
@example(method="GET", path="/images/napoletana.webp", headers={"If-Modified-Since": b"1 Jan 99999999999 0:0"})
def test_no_header_causes_a_server_error(client, method, path, headers):
    assert client.request(method, path, headers=headers, follow_redirects=False).status_code < 500


@given(byte_ranges=BYTE_RANGES | st.text("0123456789-, ="))
def test_no_range_header_causes_a_server_error(client, byte_ranges):
    response = client.get("/images/napoletana.webp", headers={"Range": f"bytes={byte_ranges}"})

    assert response.status_code in {200, 206, 400, 416}
