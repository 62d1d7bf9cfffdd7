import json
import logging
from datetime import timedelta

import pytest

from mudarraj.core.logs import JsonFormatter
from tests.support.assertions import assert_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("body", ['{"displayName": "\\ud800"}', '{"displayName": NaN}', "{"])
def test_unencodable_input_is_refused_without_an_echo(student, body):
    response = student.patch("/me", content=body, headers=JSON_HEADERS)
    assert_error(response, 422, "invalid_input")


def test_timestamp_that_overflows_is_refused(student):
    report = {"lectureId": "a", "positionSec": 0, "watchedSec": 0, "completed": False}
    items = [report | {"updatedAt": "0001-01-01T00:00:00+03:00"}]
    assert_error(student.put("/progress", json={"items": items}), 422, "invalid_input")


def test_body_over_one_megabyte_is_refused(student):
    assert_error(student.patch("/me", json={"displayName": "a" * 2**20}), 413, "payload_too_large")


def test_oversized_body_without_a_declared_length_is_refused(student):
    response = student.patch("/me", content=iter([b" " * 2**20, b"{}"]), headers=JSON_HEADERS)
    assert_error(response, 413, "payload_too_large")


def test_body_over_a_routes_own_limit_is_refused(student):
    response = student.post("/uploads", files={"file": bytes(6 * 2**20)})
    assert_error(response, 413, "payload_too_large")


def test_unknown_path_has_the_error_format(client):
    assert_error(client.get("/unknown"), 404, "not_found")


def test_documentation_page_is_not_served(client):
    assert client.get("/docs").status_code == 404


def test_date_header_follows_the_clock(client, clock):
    clock.advance(timedelta(hours=1))
    assert client.get("/health").headers["Date"] == "Mon, 01 Mar 2027 10:00:00 GMT"


def test_personal_data_is_not_cacheable(student):
    assert student.get("/me").headers["Cache-Control"] == "no-store"


def test_readiness_succeeds_on_a_migrated_database(client):
    assert client.get("/ready").status_code == 200


def test_access_log_has_the_route_template_instead_of_the_path(student, caplog):
    caplog.set_level(logging.INFO, "mudarraj.access")
    student.get("/courses/anatomy")
    [record] = [record for record in caplog.records if record.name == "mudarraj.access"]
    assert json.loads(JsonFormatter().format(record))["route"] == "/courses/{id}"


def test_log_omits_the_message_of_an_exception(caplog):
    logging.getLogger("mudarraj").error("failed", exc_info=ValueError("layla@university.example"))
    assert "layla" not in JsonFormatter().format(caplog.records[0])
