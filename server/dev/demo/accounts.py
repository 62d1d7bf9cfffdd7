from sqlalchemy.orm import Session

from mudarraj.accounts.models import Role, User
from mudarraj.core.context import Context

STUDENT_ID, STUDENT_EMAIL = "demo-student", "student@mudarraj.example"
STAFF_ID, STAFF_EMAIL = "demo-staff", "staff@mudarraj.example"
THERAPIST_ID, THERAPIST_EMAIL = "demo-therapist", "therapist@mudarraj.example"

ACCOUNTS: list[tuple[str, str, Role, str]] = [
    (STUDENT_ID, STUDENT_EMAIL, "student", "Layla Nasser"),
    (STAFF_ID, STAFF_EMAIL, "staff", "Huda Mansour"),
    (THERAPIST_ID, THERAPIST_EMAIL, "therapist", "Rana Khalil"),
]


def load_accounts(session: Session, context: Context) -> None:
    session.add_all(
        User(
            id=user_id,
            email=email,
            role=role,
            display_name=display_name,
            locale="en",
            created_at=context.clock.now(),
        )
        for user_id, email, role, display_name in ACCOUNTS
    )
