import pytest

from mudarraj.catalogue.models import College, Major
from mudarraj.enrolments.models import Enrolment
from tests.access.matrix import ADMINISTRATOR_ROUTES
from tests.access.snapshots import read_all_rows
from tests.support.backoffice import (
    ADMINISTRATOR_EMAIL,
    AdminBrowser,
    create_administrator,
    find_row,
)


@pytest.fixture
def row_ids(scenario, context):
    major = find_row(context, Major, id=scenario.course.major_id)
    return {
        "course": scenario.course.id,
        "lecture": scenario.lecture.id,
        "therapist": scenario.therapist.id,
        "payment": scenario.payment["id"],
        "enrolment": find_row(context, Enrolment, user_id=scenario.student.id).id,
        "course-staff": f"{scenario.course.id};{scenario.staff.id}",
        "major": major.id,
        "college": major.college_id,
        "university": find_row(context, College, id=major.college_id).university_id,
        "administrator": create_administrator(context, "colleague@university.example").id,
    }


@pytest.fixture
def send_request(row_ids):
    def send(browser, route):
        method, template = route.split()
        path = template.removeprefix("/admin").replace("{identity}", "course")
        path = path.format(pk=row_ids.get(path.split("/")[1]), name="user_id")
        return browser.request(method, path, params={"language": "en"}, follow_redirects=False)

    return send


@pytest.fixture
def admin(context, client, mailer):
    create_administrator(context)
    browser = AdminBrowser(client, mailer)
    browser.sign_in(ADMINISTRATOR_EMAIL).raise_for_status()
    return browser


@pytest.fixture
def other_browsers(client, mailer, other_users, admin):
    browsers = {name: AdminBrowser(client, mailer) for name in ["anonymous", "revoked"]}
    browsers["revoked"].cookies.update(admin.cookies)
    admin.post("/logout")
    for name, user in other_users.items():
        browsers[name] = AdminBrowser(client, mailer)
        browsers[name].headers.update(user.headers)
    return browsers


def requires_sign_in(response):
    return response.headers.get("location", "").endswith("/admin/login")


def test_other_callers_are_sent_to_sign_in(other_browsers, send_request, context):
    rows_before = read_all_rows(context)

    admitted = [
        (name, route)
        for name, browser in other_browsers.items()
        for route in ADMINISTRATOR_ROUTES
        if not requires_sign_in(send_request(browser, route))
    ]

    assert admitted == []
    assert read_all_rows(context) == rows_before


def test_administrator_reaches_every_route(admin, send_request):
    """The requests have no body, so a form may answer that a field is missing."""
    responses = {route: send_request(admin, route) for route in ADMINISTRATOR_ROUTES}

    refusals = {
        route: response.status_code
        for route, response in responses.items()
        if requires_sign_in(response) or response.status_code not in {200, 302, 303, 400, 422}
    }
    assert refusals == {}
