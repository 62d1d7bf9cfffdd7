from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO

from PIL import Image, ImageDraw
from sqlalchemy.orm import Session

from dev.demo.accounts import STAFF_ID, STUDENT_ID
from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.core.context import Context
from mudarraj.core.images import reencode_image
from mudarraj.core.models import generate_id
from mudarraj.enrolments.service import create_enrolment
from mudarraj.questions.alerts import notify_new_question
from mudarraj.questions.images import write_image
from mudarraj.questions.models import Question
from mudarraj.questions.service import append_reply
from mudarraj.questions.uploads import create_upload

COURSE_ID = "human-anatomy-1"
CLASSMATE_NAMES = {
    "demo-yousef": "Yousef Amin",
    "demo-sara": "Sara Odeh",
    "demo-karim": "Karim Fares",
}
REPLY_INTERVAL = timedelta(minutes=40)


@dataclass(frozen=True)
class DemoQuestion:
    id: str
    author_id: str
    age: timedelta
    lecture_order: int
    position_sec: int | None
    body: str
    has_image: bool = False
    replies: tuple[str, ...] = ()
    """Written by the lecturer and the author in turn."""


QUESTIONS = [
    DemoQuestion(
        "demo-diaphragm",
        "demo-karim",
        timedelta(days=6),
        3,
        None,
        "ما الأعصاب التي تغذي الحجاب الحاجز؟",
        replies=("العصب الحجابي، من الجذور الرقبية الثالث والرابع والخامس.",),
    ),
    DemoQuestion(
        "demo-sa-node",
        STUDENT_ID,
        timedelta(days=3),
        4,
        156,
        "Does the right coronary artery always supply the SA node?",
        replies=(
            "Not always. It does in about 60% of people; in the rest the branch comes from the "
            "circumflex artery.",
            "Thank you! Is it the same for the AV node?",
            "The AV node follows the dominant artery, which is the right one in most people.",
        ),
    ),
    DemoQuestion(
        "demo-ventricle",
        "demo-yousef",
        timedelta(days=2),
        4,
        130,
        "Why does the left ventricle have a thicker wall if both pump the same volume?",
    ),
    DemoQuestion(
        "demo-artery",
        "demo-sara",
        timedelta(hours=5),
        4,
        165,
        "هل الشريان في هذه الصورة هو LAD أم الفرع المنعطف؟",
        has_image=True,
    ),
    DemoQuestion(
        "demo-pleura",
        "demo-karim",
        timedelta(minutes=20),
        2,
        None,
        "هل غشاء الجنب مطلوب في الامتحان النصفي؟",
    ),
]


def draw_heart_sketch() -> BytesIO:
    image = Image.new("RGB", (1600, 1200), "#FBF7EF")
    canvas = ImageDraw.Draw(image)
    for y in range(80, 1200, 80):
        canvas.line([(0, y), (1600, y)], "#E3E8F2", 3)
    canvas.arc((700, 130, 1020, 560), 170, 370, "#D9534F", 90)
    canvas.rounded_rectangle((560, 170, 650, 480), 40, "#6C8FD6")
    canvas.ellipse((470, 340, 1130, 1060), "#F3B6B0", "#A8433F", 10)
    for artery in [
        [(840, 350), (880, 470), (865, 640), (900, 820), (880, 1010)],
        [(880, 470), (980, 520), (1070, 620), (1110, 740)],
        [(740, 355), (650, 500), (590, 680), (620, 880)],
    ]:
        canvas.line(artery, "#B3261E", 18, joint="curve")
    canvas.ellipse((800, 620, 970, 790), outline="#1D4ED8", width=10)
    canvas.line([(970, 720), (1290, 820)], "#1D4ED8", 10)
    canvas.text((1320, 740), "?", "#1D4ED8", font_size=150)
    output = BytesIO()
    image.save(output, "PNG")
    return output


def add_question(session: Session, context: Context, demo: DemoQuestion) -> None:
    created_at = context.clock.now() - demo.age
    author = Actor(demo.author_id, device_id="", role="student", locale="en")
    lecturer = Actor(STAFF_ID, device_id="", role="staff", locale="en")
    create_enrolment(session, demo.author_id, COURSE_ID, "free", created_at)
    question = Question(
        id=demo.id,
        course_id=COURSE_ID,
        lecture_id=f"{COURSE_ID}-{demo.lecture_order:02d}",
        position_sec=demo.position_sec,
        author_id=demo.author_id,
        body=demo.body,
        created_at=created_at,
    )
    if demo.has_image:
        image = reencode_image(draw_heart_sketch())
        question.upload_id = create_upload(session, author, image, created_at).id
        write_image(context.settings, question.upload_id, image.content)
    session.add(question)
    notify_new_question(session, question, created_at)
    for number, body in enumerate(demo.replies, start=1):
        replier = lecturer if number % 2 else author
        replied_at = created_at + number * REPLY_INTERVAL
        append_reply(session, replier, question, generate_id(), body, replied_at)


def load_questions(session: Session, context: Context) -> None:
    session.add_all(
        User(
            id=user_id,
            email=f"{user_id}@mudarraj.example",
            display_name=name,
            locale="ar",
            created_at=context.clock.now() - timedelta(days=30),
        )
        for user_id, name in CLASSMATE_NAMES.items()
    )
    session.flush()
    for demo in QUESTIONS:
        add_question(session, context, demo)
