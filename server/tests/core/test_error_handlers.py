import errno

import pytest
from fastapi.testclient import TestClient

from mudarraj.app import create_app
from tests.support.assertions import assert_error


@pytest.fixture
def request_failing_route(context):
    def request_failing_route(error):
        app = create_app(context)

        @app.get("/failing")
        async def raise_error():
            raise error

        return TestClient(app, raise_server_exceptions=False).get("/failing")

    return request_failing_route


def test_unhandled_exception_reports_only_the_request_id(request_failing_route):
    response = request_failing_route(KeyError("layla@university.example"))

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "detail": f"request {response.headers['X-Request-Id']} failed",
    }


def test_full_disk_is_reported_as_unavailable(request_failing_route):
    response = request_failing_route(OSError(errno.ENOSPC, "No space left on device"))

    assert_error(response, 503, "service_unavailable")


def test_other_file_error_is_an_internal_error(request_failing_route):
    assert_error(request_failing_route(FileNotFoundError()), 500, "internal_error")
