from typing import Literal

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from mudarraj.core.models import Base, PrimaryKey
from mudarraj.core.schemas import Locale

StaffRole = Literal["lecturer", "assistant"]
# Selects the symbol on the cover that the app draws for a course without a cover image.
Subject = Literal[
    "general",
    "anatomy",
    "physiology",
    "medicine",
    "chemistry",
    "biology",
    "physics",
    "mathematics",
    "statistics",
    "programming",
    "algorithms",
    "engineering",
    "business",
    "law",
    "language",
]


class CatalogueNode(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    """The stable key by which an import finds the row."""
    name_ar: Mapped[str] = mapped_column(default="")
    name_en: Mapped[str] = mapped_column(default="")


class University(CatalogueNode):
    __tablename__ = "universities"


class College(CatalogueNode):
    __tablename__ = "colleges"

    university_id: Mapped[str] = mapped_column(ForeignKey("universities.id"), index=True)


class Major(CatalogueNode):
    __tablename__ = "majors"

    college_id: Mapped[str] = mapped_column(ForeignKey("colleges.id"), index=True)


class Course(Base):
    __tablename__ = "courses"
    __table_args__ = (
        Index(None, "major_id", "code"),
        # Covers a search, which otherwise reads every course's descriptions.
        Index(None, "published", "code", "search_text"),
    )

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    major_id: Mapped[str] = mapped_column(ForeignKey("majors.id"))
    title_ar: Mapped[str] = mapped_column(default="")
    title_en: Mapped[str] = mapped_column(default="")
    description_ar: Mapped[str] = mapped_column(default="")
    description_en: Mapped[str] = mapped_column(default="")
    lecturer_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    lecturer_name_ar: Mapped[str] = mapped_column(default="")
    lecturer_name_en: Mapped[str] = mapped_column(default="")
    language: Mapped[Locale] = mapped_column(String)
    subject: Mapped[Subject] = mapped_column(String, default="general")
    cover_id: Mapped[str | None]
    price_minor: Mapped[int] = mapped_column(default=0)
    currency: Mapped[str]
    published: Mapped[bool] = mapped_column(default=False)
    search_text: Mapped[str] = mapped_column(default="")
    """Derived by `search.refresh_search_text`."""


class CatalogueVersion(Base):
    """One row, which `version.py` maintains."""

    __tablename__ = "catalogue_version"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    value: Mapped[str]


class CourseStaff(Base):
    __tablename__ = "course_staff"

    course_id: Mapped[str] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[StaffRole] = mapped_column(String)


class Lecture(Base):
    __tablename__ = "lectures"
    # Covers the count of a course's lectures and the number of one lecture among them.
    __table_args__ = (Index(None, "course_id", "order", "media_id"),)

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    course_id: Mapped[str] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"))
    order: Mapped[int]
    title_ar: Mapped[str] = mapped_column(default="")
    title_en: Mapped[str] = mapped_column(default="")
    media_id: Mapped[str | None] = mapped_column(index=True)
    """Null until the video is encoded. Students see only lectures that have media."""
    duration_sec: Mapped[int] = mapped_column(default=0)
    size_sd_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    size_hd_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    size_audio_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
