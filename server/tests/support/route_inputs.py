"""Valid inputs that name a Scenario's resources, for each route that takes any."""

from dataclasses import dataclass, field
from datetime import timedelta

from mudarraj.auth.codes import HASHER
from mudarraj.auth.models import SignInCode
from mudarraj.auth.tokens import TokenClaims, issue_tokens
from mudarraj.core.models import generate_id
from tests.support.authenticator import SoftwareAuthenticator
from tests.support.messaging import encode_image
from tests.support.payments import build_payment_body


@dataclass
class RouteInput:
    path_parameters: dict = field(default_factory=dict)
    query: dict | None = None
    body: dict | None = None
    files: dict | None = None


def build_route_input(route, scenario):
    """`route` is a method and a path template, such as "GET /bookings/{id}"."""
    return INPUT_BUILDERS[route](scenario) if route in INPUT_BUILDERS else RouteInput()


def send_route_request(caller, route, route_input):
    method, path = route.split()
    return caller.request(
        method,
        path.format_map(route_input.path_parameters),
        params=route_input.query,
        json=route_input.body,
        files=route_input.files,
    )


def build_id_input(resource_id, **body):
    return RouteInput({"id": resource_id}, body=body or None)


def build_body_input(**body):
    return RouteInput(body=body)


def build_batch_input(scenario, **item):
    """The id is that of the student's records, and the time is later than theirs."""
    updated_at = scenario.context.clock.now() + timedelta(seconds=1)
    item = {"id": "1", "updatedAt": updated_at.isoformat(), "deleted": False} | item
    return build_body_input(items=[item])


def build_code_input(scenario):
    email, code = scenario.student.email, "123456"
    scenario.factory.save(
        SignInCode(
            email=email,
            purpose="app",
            client_address="192.0.2.1",
            code_hash=HASHER.hash(code),
            created_at=scenario.context.clock.now(),
        )
    )
    return build_body_input(email=email, code=code)


def build_refresh_input(scenario):
    context, claims = scenario.context, TokenClaims(scenario.student.device_id, generation=0)
    tokens = issue_tokens(context.settings.secret_key, claims, context.clock.now())
    return build_body_input(refreshToken=tokens.refresh_token)


def build_registration_input(scenario):
    options = scenario.student.post("/auth/passkey/registration-options").json()
    authenticator = SoftwareAuthenticator(scenario.authenticator.origin)
    return build_body_input(credential=authenticator.create_credential(options))


def build_assertion_input(scenario):
    options = scenario.client.post("/auth/passkey/authentication-options").json()
    return build_body_input(credential=scenario.authenticator.create_assertion(options))


def build_cover_input(scenario):
    cover_id, directory = generate_id(), scenario.context.settings.cover_directory
    directory.mkdir(exist_ok=True)
    (directory / f"{cover_id}.jpg").write_bytes(encode_image())
    return build_id_input(cover_id)


def build_media_file_input(scenario):
    url = scenario.student.get(f"/lectures/{scenario.lecture.id}/media").json()["url"]
    *_, token, file_name = url.split("/")
    return RouteInput({"token": token, "file_name": file_name})


def build_focus_session_input(scenario):
    now = scenario.context.clock.now()
    return build_batch_input(
        scenario,
        courseId=scenario.course.id,
        phase="focus",
        startedAt=(now - timedelta(minutes=90)).isoformat(),
        endedAt=now.isoformat(),
        durationSec=1500,
        localDate=f"{now:%F}",
        completed=True,
    )


def build_plan_input(scenario):
    items = [{"lectureId": scenario.lecture.id, "courseId": scenario.course.id, "order": 0}]
    return build_batch_input(
        scenario, name="Finals", groupId="1", items=items, examDate=None, studyWeekdays=[1]
    )


INPUT_BUILDERS = {
    "POST /auth/code": lambda s: build_body_input(email=s.student.email),
    "POST /auth/verify": build_code_input,
    "POST /auth/refresh": build_refresh_input,
    "POST /auth/passkey/register": build_registration_input,
    "POST /auth/passkey/verify": build_assertion_input,
    "PATCH /me": lambda s: build_body_input(displayName="Layla"),
    "DELETE /me/devices/{id}": lambda s: build_id_input(
        s.factory.create_device(s.student).device_id
    ),
    "DELETE /me/passkeys/{id}": lambda s: build_id_input(s.passkey["id"]),
    "PUT /me/push-token": lambda s: build_body_input(token=generate_id()),
    "GET /covers/{id}": build_cover_input,
    "GET /courses/{id}": lambda s: build_id_input(s.course.id),
    "POST /enrolments": lambda s: build_body_input(courseId=s.factory.create_course().id),
    "PUT /progress": lambda s: build_batch_input(
        s, lectureId=s.lecture.id, positionSec=90, watchedSec=90, completed=False
    ),
    "GET /lectures/{id}/media": lambda s: build_id_input(s.lecture.id),
    "GET /media/{token}/{file_name}": build_media_file_input,
    "POST /downloads/{lectureId}/licence": lambda s: RouteInput(
        {"lectureId": s.lecture.id}, body={"quality": "sd"}
    ),
    "POST /downloads/renewals": lambda s: build_body_input(
        items=[{"lectureId": s.lecture.id, "mediaId": s.media_id}]
    ),
    "GET /lectures/{id}/transcripts": lambda s: build_id_input(s.lecture.id),
    "GET /courses/{id}/transcripts/search": lambda s: RouteInput(
        {"id": s.course.id}, {"query": "heart"}
    ),
    "PUT /notes": lambda s: build_batch_input(
        s, courseId=s.course.id, lectureId=s.lecture.id, positionSec=5, text="Valves"
    ),
    "PUT /plans": build_plan_input,
    "PUT /plan-groups": lambda s: build_batch_input(s, name="Term 1"),
    "PUT /focus/settings": lambda s: build_batch_input(
        s, id="default", focusMin=30, shortMin=5, longMin=15, cyclesBeforeLong=4
    ),
    "PUT /focus/sessions": build_focus_session_input,
    "PUT /focus/reminders": lambda s: build_batch_input(
        s, timeOfDay="07:00", weekdays=[2], enabled=True
    ),
    "POST /notifications/read": lambda s: build_body_input(questionId=s.question["id"]),
    "PUT /notifications/preferences/{kind}": lambda s: RouteInput(
        {"kind": "new_lecture"}, body={"isMuted": True}
    ),
    "GET /questions": lambda s: RouteInput(query={"courseId": s.course.id}),
    "POST /questions": lambda s: build_body_input(
        courseId=s.course.id, lectureId=s.lecture.id, body="Why?"
    ),
    "GET /questions/{id}": lambda s: build_id_input(s.question["id"]),
    "DELETE /questions/{id}": lambda s: build_id_input(s.question["id"]),
    "POST /questions/{id}/replies": lambda s: build_id_input(s.question["id"], body="Thanks"),
    "POST /questions/{id}/close": lambda s: build_id_input(s.question["id"]),
    "GET /inbox": lambda s: RouteInput(query={"courseId": s.course.id}),
    "POST /uploads": lambda s: RouteInput(files={"file": ("photo.jpg", encode_image())}),
    "GET /question-images/{token}": lambda s: RouteInput(
        {"token": s.question["imageUrl"].rpartition("/")[2]}
    ),
    "POST /payments": lambda s: RouteInput(
        body=build_payment_body(s.voucher_code, method="voucher", bookingId=s.hold["id"])
    ),
    "GET /payments/{id}": lambda s: build_id_input(s.payment["id"]),
    "GET /payments/by-key/{key}": lambda s: RouteInput({"key": s.payment_key}),
    "GET /therapists/{userId}": lambda s: RouteInput({"userId": s.therapist.id}),
    "GET /therapists/{userId}/slots": lambda s: RouteInput({"userId": s.therapist.id}),
    "POST /slots/{id}/hold": lambda s: build_id_input(s.hold["slotId"]),
    "DELETE /slots/{id}/hold": lambda s: build_id_input(s.hold["slotId"]),
    "POST /bookings": lambda s: build_body_input(slotId=s.create_free_hold()["slotId"]),
    "GET /bookings/{id}": lambda s: build_id_input(s.booking["id"]),
    "POST /bookings/{id}/cancel": lambda s: build_id_input(s.booking["id"], expectsRefund=True),
    "POST /bookings/{id}/confirm": lambda s: build_id_input(
        s.booking["id"], meetingUrl="https://meet.example/1"
    ),
    "POST /bookings/{id}/no-show": lambda s: build_id_input(s.create_started_booking()["id"]),
    "PUT /schedule/profile": lambda s: build_body_input(
        bioAr="", bioEn="", languages=["ar"], specialties=[], feeMinor=0, currency="JOD"
    ),
    "POST /schedule/rules": lambda s: build_body_input(
        weekdays=[s.context.clock.now().isoweekday()], localTime="12:00", timeZone="Asia/Amman"
    ),
    "DELETE /schedule/rules/{id}": lambda s: build_id_input(s.rule["id"]),
    "PUT /schedule/exceptions/{date}": lambda s: RouteInput({"date": s.exception_date}),
    "DELETE /schedule/exceptions/{date}": lambda s: RouteInput({"date": s.exception_date}),
}
