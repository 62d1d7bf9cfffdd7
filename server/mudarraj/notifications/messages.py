"""The text of each notification. All of it can appear on a lock screen."""

from dataclasses import dataclass

from mudarraj.notifications.models import NotificationKind

MAX_EXCERPT_LENGTH = 140


@dataclass(frozen=True, slots=True)
class Text:
    ar: str
    en: str

    def fill_missing_language(self) -> "Text":
        return Text(ar=self.ar or self.en, en=self.en or self.ar)


@dataclass(frozen=True, slots=True)
class Message:
    kind: NotificationKind
    title: Text
    body: Text
    link: str
    sender_id: str | None = None
    question_id: str | None = None
    idempotency_key: str | None = None
    """A user receives at most one notification with this key."""


def isolate_text(value: str) -> str:
    """Keep the direction of an interpolated `value` from reordering the text around it."""
    return f"\N{FIRST STRONG ISOLATE}{value}\N{POP DIRECTIONAL ISOLATE}"


def format_title(template: Text, value: Text) -> Text:
    value = value.fill_missing_language()
    return Text(
        ar=template.ar.format(isolate_text(value.ar)),
        en=template.en.format(isolate_text(value.en)),
    )


def build_excerpt(body: str) -> Text:
    excerpt = " ".join(body.split())
    if len(excerpt) > MAX_EXCERPT_LENGTH:
        excerpt = f"{excerpt[: MAX_EXCERPT_LENGTH - 1]}…"
    return Text(ar=excerpt, en=excerpt)


def build_new_lecture_message(
    course_id: str, course_title: Text, lecture_id: str, lecture_title: Text
) -> Message:
    return Message(
        kind="new_lecture",
        title=format_title(Text(ar="محاضرة جديدة في {}", en="New lecture in {}"), course_title),
        body=lecture_title.fill_missing_language(),
        link=f"/course/{course_id}",
        idempotency_key=f"new_lecture:{lecture_id}",
    )


def build_booking_change_message(link: str) -> Message:
    return Message(
        kind="booking_change",
        title=Text(ar="تحديث على أحد مواعيدك", en="Appointment update"),
        body=Text(ar="التفاصيل داخل مدرّج.", en="The details are in Mudarraj."),
        link=link,
    )


def build_booking_reminder_message(link: str, idempotency_key: str) -> Message:
    return Message(
        kind="booking_reminder",
        title=Text(ar="تذكير بموعد قريب", en="Upcoming appointment"),
        body=Text(ar="التفاصيل داخل مدرّج.", en="The details are in Mudarraj."),
        link=link,
        idempotency_key=f"booking_reminder:{idempotency_key}",
    )
