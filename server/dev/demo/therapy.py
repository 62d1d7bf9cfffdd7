from sqlalchemy.orm import Session

from dev.demo.accounts import THERAPIST_ID
from mudarraj.accounts.models import User
from mudarraj.core.context import Context
from mudarraj.therapy.models import AvailabilityRule, Therapist
from mudarraj.therapy.slot_generation import generate_slots

TIME_ZONE = "Asia/Amman"
LOCAL_TIMES = {
    THERAPIST_ID: ["10:00", "11:00", "14:00", "16:00", "17:00"],
    "demo-therapist-omar": ["09:00", "12:00", "15:00", "19:00"],
    "demo-therapist-salma": ["09:30", "10:30", "13:00"],
    "demo-therapist-tariq": ["16:30", "18:00", "20:00"],
    "demo-therapist-dina": ["11:00", "12:00", "13:00"],
}


def build_therapists() -> list[Therapist]:
    return [
        Therapist(
            user_id=THERAPIST_ID,
            licence_number="PSY-20417",
            verified=True,
            name_ar="رنا خليل",
            name_en="Rana Khalil",
            bio_ar="أخصائية نفسية سريرية، أعمل مع طلبة الجامعات منذ تسع سنوات. "
            "نضع معًا خطوات عملية لتهدئة قلق الامتحانات واستعادة النوم.",
            bio_en="I am a clinical psychologist who has worked with university students for nine "
            "years. Together we find practical steps to calm exam anxiety and sleep well again.",
            languages=["ar", "en"],
            specialties=["exam_anxiety", "sleep", "burnout"],
            fee_minor=20_000,
            currency="JOD",
        ),
        Therapist(
            user_id="demo-therapist-omar",
            licence_number="PSY-18852",
            verified=True,
            name_ar="عمر حدّاد",
            name_en="Omar Haddad",
            bio_ar="أستخدم العلاج المعرفي السلوكي لمساعدتك على تجاوز تدنّي المزاج والقلق.",
            bio_en="I use cognitive behavioural therapy to help with low mood and worry.",
            languages=["ar"],
            specialties=["depression", "anxiety", "self_esteem"],
            fee_minor=25_000,
            currency="JOD",
        ),
        Therapist(
            user_id="demo-therapist-salma",
            licence_number="PSY-22930",
            verified=True,
            name_ar="سلمى يوسف",
            name_en="Salma Yousef",
            bio_ar="مرشدة نفسية في الجامعة. جلساتي مجانية، وأرحّب خصوصًا بمن يدرسون بعيدًا عن أهلهم.",
            bio_en="I am a university counsellor. My sessions are free, and students who live "
            "far from home are especially welcome.",
            languages=["ar", "en", "fr"],
            specialties=["homesickness", "stress", "relationships"],
            fee_minor=0,
            currency="JOD",
        ),
        Therapist(
            user_id="demo-therapist-tariq",
            licence_number="PSY-17306",
            verified=True,
            name_ar="طارق صبّاغ",
            name_en="Tariq Sabbagh",
            bio_ar="أقدّم جلسات مسائية بالإنجليزية لصعوبات التركيز والفقد والضغوط العائلية.",
            bio_en="I offer evening sessions for trouble concentrating, loss and family pressure.",
            languages=["en"],
            specialties=["attention", "grief", "family"],
            fee_minor=17_500,
            currency="JOD",
        ),
        Therapist(
            user_id="demo-therapist-dina",
            licence_number="PSY-24115",
            name_ar="دينا قاسم",
            name_en="Dina Qasem",
            bio_ar="أساعد الطلبة على التعامل مع الضغط الدراسي.",
            bio_en="I help students to cope with academic pressure.",
            languages=["ar", "en"],
            specialties=["stress", "exam_anxiety"],
            fee_minor=15_000,
            currency="JOD",
        ),
    ]


def load_therapy(session: Session, context: Context) -> None:
    now = context.clock.now()
    for therapist in build_therapists():
        user_id = therapist.user_id
        if user_id != THERAPIST_ID:
            user = User(
                id=user_id,
                email=f"{user_id.removeprefix('demo-')}@mudarraj.example",
                role="therapist",
                display_name=therapist.name_en,
                locale="en",
                created_at=now,
            )
            session.add(user)
            session.flush()
        session.add(therapist)
        session.add_all(
            AvailabilityRule(
                therapist_id=user_id, weekday=weekday, local_time=local_time, time_zone=TIME_ZONE
            )
            for weekday in range(1, 8)
            for local_time in LOCAL_TIMES[user_id]
        )
        generate_slots(session, user_id, now)
