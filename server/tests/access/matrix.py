"""The expected status of every route for callers who have no part in a Scenario.

A successful response to such a caller concerns only their own data or the catalogue.
"""

from dataclasses import dataclass

OTHER_CALLERS = ["anonymous", "revoked", "other_student", "other_staff", "other_therapist"]


@dataclass(frozen=True)
class Access:
    rightful_caller: str
    """The Scenario attribute of a caller whose request succeeds."""
    status_codes: dict[str, int]


def expect_status(status_code, rightful_caller="student", **overrides):
    status_codes = dict.fromkeys(OTHER_CALLERS, status_code) | {"anonymous": 401, "revoked": 401}
    return Access(rightful_caller, status_codes | overrides)


def expect_therapist_only(status_code=200):
    return expect_status(403, "therapist", other_therapist=status_code)


def expect_public(status_code=200):
    return Access("client", dict.fromkeys(OTHER_CALLERS, status_code))


CREDENTIAL_ROUTES = {
    "POST /auth/verify": ("code", 400),
    "POST /auth/refresh": ("refreshToken", 401),
    "POST /auth/passkey/verify": ("credential", 400),
    "GET /media/{token}/{file_name}": ("token", 403),
    "GET /question-images/{token}": ("token", 403),
}
"""These ignore the caller: (the input that authorises them, the status if it is wrong)."""

API_ROUTES = {
    "GET /health": expect_public(),
    "GET /ready": expect_public(),
    "GET /openapi.json": expect_public(),
    "GET /covers/{id}": expect_public(),
    "GET /.well-known/apple-app-site-association": expect_public(),
    "GET /.well-known/assetlinks.json": expect_public(),
    "GET /auth/passkey/availability": expect_public(),
    "POST /auth/passkey/authentication-options": expect_public(),
    "POST /auth/code": expect_public(204),
    "POST /auth/sign-out": expect_status(204),
    "POST /auth/passkey/registration-options": expect_status(200),
    "POST /auth/passkey/register": expect_status(400),
    "GET /me": expect_status(200),
    "PATCH /me": expect_status(200),
    "DELETE /me": expect_status(204, "staff"),
    "DELETE /me/deletion": expect_status(200),
    "GET /me/deletion/blocking-bookings": expect_status(200),
    "GET /me/export": expect_status(200),
    "GET /me/devices": expect_status(200),
    "DELETE /me/devices/{id}": expect_status(404),
    "GET /me/passkeys": expect_status(200),
    "DELETE /me/passkeys/{id}": expect_status(404),
    "PUT /me/push-token": expect_status(204),
    "GET /catalogue": expect_status(200),
    "GET /courses": expect_status(200),
    "GET /courses/{id}": expect_status(200),
    "GET /enrolments": expect_status(200),
    "POST /enrolments": expect_status(200),
    "GET /progress": expect_status(200),
    "PUT /progress": expect_status(200),
    "GET /lectures/{id}/media": expect_status(403),
    "POST /downloads/{lectureId}/licence": expect_status(403),
    "POST /downloads/renewals": expect_status(200),
    "GET /lectures/{id}/transcripts": expect_status(403),
    "GET /courses/{id}/transcripts/search": expect_status(403),
    "GET /notes": expect_status(200),
    "PUT /notes": expect_status(200),
    "GET /plans": expect_status(200),
    "PUT /plans": expect_status(200),
    "GET /plan-groups": expect_status(200),
    "PUT /plan-groups": expect_status(200),
    "GET /focus/settings": expect_status(200),
    "PUT /focus/settings": expect_status(200),
    "GET /focus/sessions": expect_status(200),
    "PUT /focus/sessions": expect_status(200),
    "GET /focus/reminders": expect_status(200),
    "PUT /focus/reminders": expect_status(200),
    "GET /notifications": expect_status(200),
    "GET /notifications/alerts": expect_status(200),
    "GET /notifications/unread": expect_status(200),
    "POST /notifications/read": expect_status(200),
    "GET /notifications/preferences": expect_status(200),
    "PUT /notifications/preferences/{kind}": expect_status(200),
    "GET /questions": expect_status(403),
    "POST /questions": expect_status(403),
    "GET /questions/{id}": expect_status(404),
    "DELETE /questions/{id}": expect_status(404, "staff"),
    "POST /questions/{id}/replies": expect_status(404, "staff"),
    "POST /questions/{id}/close": expect_status(404),
    "GET /inbox": expect_status(403, "staff", other_staff=200),
    "GET /inbox/summary": expect_status(403, "staff", other_staff=200),
    "POST /uploads": expect_status(200),
    "GET /payments": expect_status(200),
    "POST /payments": expect_status(404),
    "GET /payments/{id}": expect_status(404),
    "GET /payments/by-key/{key}": expect_status(404),
    "GET /therapy": expect_status(200),
    "GET /therapists": expect_status(200),
    "GET /therapists/{userId}": expect_status(200),
    "GET /therapists/{userId}/slots": expect_status(200),
    "POST /slots/{id}/hold": expect_status(409),
    "DELETE /slots/{id}/hold": expect_status(204),
    "GET /bookings": expect_status(200),
    "POST /bookings": expect_status(409),
    "GET /bookings/{id}": expect_status(404),
    "POST /bookings/{id}/cancel": expect_status(404),
    "POST /bookings/{id}/confirm": expect_status(404, "therapist"),
    "POST /bookings/{id}/no-show": expect_status(404, "therapist"),
    "GET /schedule": expect_therapist_only(),
    "GET /schedule/bookings": expect_therapist_only(),
    "PUT /schedule/profile": expect_therapist_only(),
    "POST /schedule/rules": expect_therapist_only(),
    "DELETE /schedule/rules/{id}": expect_therapist_only(),
    "PUT /schedule/exceptions/{date}": expect_therapist_only(),
    "DELETE /schedule/exceptions/{date}": expect_therapist_only(),
}

SOCKET_ROUTE = "WEBSOCKET /notifications/socket"

PUBLIC_BACKOFFICE_ROUTES = [
    "GET /admin/login",
    "POST /admin/login",
    "POST /admin/logout",
    "MOUNT /admin/assets",
    "MOUNT /admin/statics",
]

ADMINISTRATOR_ROUTES = [
    "GET /admin/",
    "GET /admin/lookup/{name}",
    "GET /admin/{identity}/list",
    "GET /admin/{identity}/details/{pk}",
    "GET /admin/{identity}/create",
    "POST /admin/{identity}/create",
    "GET /admin/{identity}/edit/{pk}",
    "POST /admin/{identity}/edit/{pk}",
    "GET /admin/import",
    "POST /admin/import",
    "GET /admin/import/catalogue.xlsx",
    "GET /admin/import/template.xlsx",
    "POST /admin/course/cover/{pk}",
    "POST /admin/course/remove-cover/{pk}",
    "POST /admin/course/publish/{pk}",
    "POST /admin/course/unpublish/{pk}",
    "PUT /admin/lecture/video/{pk}",
    "GET /admin/lecture/video-status/{pk}",
    "GET /admin/lecture/video-offset/{pk}",
    "POST /admin/lecture/captions/{pk}",
    "POST /admin/lecture/remove-captions/{pk}",
    "POST /admin/lecture/move/{pk}",
    "POST /admin/therapist/verify/{pk}",
    "POST /admin/therapist/withdraw/{pk}",
    "POST /admin/enrolment/remove/{pk}",
    "POST /admin/payment/refund/{pk}",
    "POST /admin/course-staff/remove/{pk}",
    "POST /admin/lecture/remove/{pk}",
    "POST /admin/course/remove/{pk}",
    "POST /admin/major/remove/{pk}",
    "POST /admin/college/remove/{pk}",
    "POST /admin/university/remove/{pk}",
    "POST /admin/administrator/remove/{pk}",
]
"""In an order in which no request deletes a row that a later one names."""
