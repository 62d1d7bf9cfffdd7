from sqlalchemy import select
from sqlalchemy.orm import Session

from mudarraj.accounts.actor import Actor
from mudarraj.accounts.models import User
from mudarraj.accounts.schemas import UserProfile
from mudarraj.catalogue.models import College, Major, University
from mudarraj.core.errors import InvalidInputError
from mudarraj.profiles.schemas import ProfileUpdate


def get_profile(session: Session, actor: Actor) -> UserProfile:
    return UserProfile.model_validate(session.get_one(User, actor.user_id))


def update_profile(session: Session, actor: Actor, changes: ProfileUpdate) -> UserProfile:
    user = session.get_one(User, actor.user_id)
    user.display_name = changes.display_name or user.display_name
    user.locale = changes.locale or user.locale
    if "university_id" in changes.model_fields_set:
        set_university(session, user, changes.university_id)
    if "major_id" in changes.model_fields_set:
        set_major(session, user, changes.major_id)
    return UserProfile.model_validate(user)


def set_university(session: Session, user: User, university_id: str | None) -> None:
    if university_id and session.get(University, university_id) is None:
        raise InvalidInputError(
            "university_not_found", f"universityId {university_id!r} is unknown"
        )
    if university_id != user.university_id:
        user.university_id = university_id
        user.major_id = None


def set_major(session: Session, user: User, major_id: str | None) -> None:
    if major_id:
        university_id = session.scalar(
            select(College.university_id).join_from(Major, College).where(Major.id == major_id)
        )
        if university_id is None or user.university_id not in (None, university_id):
            raise InvalidInputError(
                "major_not_found", f"majorId {major_id!r} is not a major of the user's university"
            )
        user.university_id = university_id
    user.major_id = major_id
