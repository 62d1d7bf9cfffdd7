import re

import pytest
from fastapi import WebSocketDisconnect
from fastapi.routing import iter_route_contexts
from starlette.routing import Mount

from mudarraj.auth.code_store import MINIMUM_INTERVAL, RATE_WINDOW
from mudarraj.auth.models import SignInCode
from mudarraj.auth.tokens import ACCESS_TOKEN_LIFETIME
from mudarraj.notifications.hub import CloseCode
from mudarraj.notifications.jobs import publish_notifications
from mudarraj.notifications.messages import build_booking_change_message
from mudarraj.notifications.sending import create_notifications
from tests.access import matrix
from tests.access.snapshots import read_all_rows
from tests.support.messaging import open_socket
from tests.support.route_inputs import build_route_input, send_route_request

READ_ROUTES = [route for route in matrix.API_ROUTES if route.startswith("GET ")]
WRITE_ROUTES = [route for route in matrix.API_ROUTES if route not in READ_ROUTES]
WRONG_CREDENTIALS = {"code": "000000", "credential": {}}


def list_routes(routes, prefix=""):
    for route in iter_route_contexts(routes):
        if not isinstance(route.original_route, Mount):
            methods = (route.methods or {"WEBSOCKET"}) - {"HEAD"} or {"HEAD"}
            yield from (f"{method} {prefix}{route.path_format}" for method in methods)
        elif route.routes:
            yield from list_routes(route.routes, prefix + route.path)
        else:
            yield f"MOUNT {prefix}{route.path}"


@pytest.fixture
def assert_access(scenario, other_users, create_revoked_device, context, client, clock):
    """Send the same request as each other caller, then as the rightful one."""

    def assert_route(route):
        access, route_input = matrix.API_ROUTES[route], build_route_input(route, scenario)
        rightful_caller = getattr(scenario, access.rightful_caller)
        owner = scenario.student if rightful_caller is client else rightful_caller
        callers = {"anonymous": client, "revoked": create_revoked_device(owner), **other_users}
        rows_before = read_all_rows(context)

        responses = {}
        for name, caller in callers.items():
            responses[name] = send_route_request(caller, route, route_input)
            if route == "POST /auth/code":
                clock.advance(RATE_WINDOW)

        disclosures = [
            (name, value)
            for name, response in responses.items()
            for value in scenario.private_values
            if value in response.text and value not in str(route_input)
        ]
        rows_after = read_all_rows(context)
        # Anyone may request a code for an address.
        added_rows = [
            row
            for row in rows_after - rows_before
            if any(value in row for value in scenario.private_values)
            and not row.startswith(SignInCode.__tablename__)
        ]
        changed_rows = [
            row
            for row in rows_before - rows_after
            if not any(user.id in row for user in other_users.values())
        ]
        assert {name: item.status_code for name, item in responses.items()} == access.status_codes
        assert disclosures == []
        assert changed_rows + added_rows == []
        control = send_route_request(rightful_caller, route, route_input)
        assert control.is_success, control.text

    return assert_route


def test_every_route_has_an_entry(client):
    entries = [
        *matrix.API_ROUTES,
        *matrix.CREDENTIAL_ROUTES,
        matrix.SOCKET_ROUTE,
        *matrix.PUBLIC_BACKOFFICE_ROUTES,
        *matrix.ADMINISTRATOR_ROUTES,
    ]

    assert set(list_routes(client.app.routes)) == set(entries)


def test_read_routes_disclose_nothing_to_other_callers(assert_access, subtests):
    for route in READ_ROUTES:
        with subtests.test(route=route):
            assert_access(route)


@pytest.mark.parametrize("route", WRITE_ROUTES)
def test_write_route_changes_nothing_for_other_callers(assert_access, route):
    assert_access(route)


def test_only_sign_out_accepts_an_expired_access_token(client, student, clock):
    headers = student.headers
    clock.advance(ACCESS_TOKEN_LIFETIME)

    def is_refused(route):
        method, path = re.sub(r"{\w+}", "1", route).split()
        return "token_expired" in client.request(method, path, headers=headers).text

    accepting_routes = [
        route
        for route, access in matrix.API_ROUTES.items()
        if access.status_codes["anonymous"] == 401 and not is_refused(route)
    ]

    assert accepting_routes == ["POST /auth/sign-out"]


@pytest.mark.parametrize("route", matrix.CREDENTIAL_ROUTES)
def test_access_token_does_not_replace_a_credential(
    route, scenario, other_users, create_revoked_device, client
):
    name, status_code = matrix.CREDENTIAL_ROUTES[route]
    callers = [client, create_revoked_device(scenario.student), *other_users.values()]
    control = send_route_request(client, route, build_route_input(route, scenario))
    scenario.context.clock.advance(MINIMUM_INTERVAL)

    route_input = build_route_input(route, scenario)
    values = route_input.body or route_input.path_parameters
    values[name] = WRONG_CREDENTIALS.get(name, scenario.student.access_token)
    responses = [send_route_request(caller, route, route_input) for caller in callers]

    assert control.is_success, control.text
    assert {response.status_code for response in responses} == {status_code}


def test_socket_refuses_anonymous_and_revoked_callers(client, student, create_revoked_device):
    for access_token in ["", create_revoked_device(student).access_token]:
        with client.websocket_connect("/notifications/socket") as socket:
            socket.send_json({"accessToken": access_token})
            with pytest.raises(WebSocketDisconnect) as error:
                socket.receive_json()
        assert error.value.code == CloseCode.UNAUTHORIZED


def test_socket_omits_another_users_notification(client, context, student, other_users):
    def notify_user(user):
        message = build_booking_change_message(f"/{user.id}")
        context.database.write(create_notifications, [user.id], message, context.clock.now())
        client.portal.call(publish_notifications, context)
        client.portal.call(client.app.state.notification_hub.poll_database)

    for user in other_users.values():
        with open_socket(client, user) as socket:
            notify_user(student)
            notify_user(user)
            assert socket.receive_json()["notification"]["link"] == f"/{user.id}"
