import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_health_answers_when_the_database_does(anonymous):
    assert (await anonymous.get("/health")).json() == {"status": "ok"}


async def test_cors_is_closed_by_default(anonymous):
    response = await anonymous.get("/health", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_reply_carries_a_request_id(anonymous):
    assert len((await anonymous.get("/health")).headers["X-Request-Id"]) == 32


async def test_unknown_path_gets_the_error_body(anonymous):
    response = await anonymous.get("/unknown")

    assert response.json() == {"code": "NOT_FOUND", "message": "Not Found"}


async def test_validation_error_names_each_field(venue):
    response = await venue.manager.post("/departments", json={"name": "x" * 121})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {
        "name": "Use at most 120 characters.",
        "color": "This is required.",
    }


async def test_json_body_above_1_megabyte_is_refused(venue):
    response = await venue.manager.post("/departments", json={"name": "x" * 1024 * 1024})

    assert response.status_code == 413
    assert response.json()["message"] == "That is too large to send. The limit is 1 MB."


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(rb'{"name": "a\u0000b", "color": "#ea580c"}', id="nul"),
        pytest.param(rb'{"name": "\ud800", "color": "#ea580c"}', id="lone surrogate"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
        pytest.param(b'{"name": ' + b"9" * 10_000 + b"}", id="huge number"),
        pytest.param(b"\xff\xfe\xfd", id="invalid encoding"),
        pytest.param(b'{"name": ', id="truncated"),
    ],
)
async def test_malformed_body_is_invalid_input(venue, body):
    response = await venue.manager.post("/departments", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "INVALID_INPUT")


async def test_malformed_cursor_is_invalid_input(venue):
    response = await venue.staff.get("/approval-requests/history", params={"cursor": "abc"})

    assert response.status_code == 422
