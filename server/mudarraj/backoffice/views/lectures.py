from collections.abc import Mapping
from typing import Any, ClassVar, cast, get_args

from anyio import to_thread
from sqladmin import expose
from sqlalchemy import Select, select
from sqlalchemy.orm import Session
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect, Request
from starlette.responses import JSONResponse, PlainTextResponse, Response

from mudarraj.backoffice import forms
from mudarraj.backoffice.audit import Editor, record_change
from mudarraj.backoffice.i18n import describe_error
from mudarraj.backoffice.records import Lecture
from mudarraj.backoffice.urls import build_row_url
from mudarraj.backoffice.video_uploads import get_received_size, parse_upload, receive_video
from mudarraj.backoffice.views.catalogue import EntryView
from mudarraj.backoffice.web import (
    convert_failures,
    flash_outcome,
    get_uploaded_file,
    redirect_to,
    run_change,
    run_read,
)
from mudarraj.catalogue import models as catalogue
from mudarraj.catalogue.editing import list_course_lectures, move_lecture, save_entry
from mudarraj.catalogue.queries import IS_LECTURE_READY
from mudarraj.core.errors import DomainError
from mudarraj.core.schemas import Locale
from mudarraj.media.models import EncodingJob
from mudarraj.transcripts.schemas import Cue
from mudarraj.transcripts.service import (
    delete_transcript,
    list_transcript_languages,
    save_transcript,
)
from mudarraj.transcripts.subtitles import parse_subtitles


def select_job_lecture_ids(*statuses: str) -> Select[str]:
    return select(EncodingJob.lecture_id).where(EncodingJob.status.in_(statuses))


class LectureView(EntryView, model=Lecture):
    icon = "player-play"
    form = forms.LectureForm
    details_template = "lecture.html"
    column_list = ("title", "code", "course", "duration_sec", "video")
    column_searchable_list = ("code", "title_ar", "title_en")
    column_details_list = ("title_ar", "title_en", "code", "course", "order")
    filters: ClassVar = {
        "missing": ~IS_LECTURE_READY,
        "running": Lecture.id.in_(select_job_lecture_ids("queued", "running")),
        "failed": Lecture.id.in_(select_job_lecture_ids("failed")),
    }
    scopes = ("course_id",)
    related_row_limit = None

    def select_rows(self, parameters: Mapping[str, str]) -> Select[Any]:
        query = super().select_rows(parameters)
        return query.order_by(Lecture.order) if "course_id" in parameters else query

    def write_entry(self, session: Session, entry: Any, data: dict[str, Any]) -> None:
        course_id = entry.course_id or data["course_id"]
        # An import can leave gaps, so an unchanged order is not necessarily the position.
        is_moved = data["order"] != entry.order
        save_entry(session, entry, data | {"course_id": course_id, "order": entry.order or 0})
        if is_moved:
            move_lecture(session, entry, data["order"] or None)

    def get_parent_url(self, row: Lecture) -> str:
        return build_row_url(row.course)

    async def details_context(self, request: Request) -> dict[str, Any]:
        languages = await run_read(request, list_transcript_languages, request.path_params["pk"])
        return {"caption_languages": languages}

    @expose("/move/{pk}", methods=["POST"])
    async def move_one_step(self, request: Request) -> Response:
        lecture = await self.require_row(request)
        step = -1 if request.query_params.get("direction") == "up" else 1
        with flash_outcome(request, "lecture.moved"):
            await run_change(request, shift_lecture, lecture.id, step)
        return redirect_to(f"{build_row_url(lecture.course)}#lecture-{lecture.id}")

    @expose("/video-status/{pk}")
    async def get_video_status(self, request: Request) -> Response:
        context = {"model": await self.require_row(request)}
        return await self.templates.TemplateResponse(request, "video-status.html", context)

    @expose("/video-offset/{pk}")
    async def get_video_offset(self, request: Request) -> Response:
        upload = parse_upload(request, await self.require_row(request))
        return JSONResponse({"offset": await get_received_size(upload)})

    @expose("/video/{pk}", methods=["PUT"])
    async def upload_video(self, request: Request) -> Response:
        upload = parse_upload(request, await self.require_row(request))
        try:
            with convert_failures():
                await receive_video(request, upload)
        except DomainError as error:
            return PlainTextResponse(describe_error(error), error.status_code)
        except ClientDisconnect:
            return Response(status_code=400)
        return Response(status_code=204)

    @expose("/captions/{pk}", methods=["POST"])
    async def upload_captions(self, request: Request) -> Response:
        lecture, language = await self.require_row(request), get_caption_language(request)
        with flash_outcome(request, "lecture.captions_saved"):
            async with request.form() as form:
                file = get_uploaded_file(form)
                cues = await to_thread.run_sync(
                    parse_subtitles, await file.read(), file.filename or ""
                )
            await run_change(request, replace_captions, lecture, language, cues)
        return redirect_to(build_row_url(lecture))

    @expose("/remove-captions/{pk}", methods=["POST"])
    async def remove_captions(self, request: Request) -> Response:
        lecture, language = await self.require_row(request), get_caption_language(request)
        with flash_outcome(request, "lecture.captions_removed"):
            await run_change(request, replace_captions, lecture, language, [])
        return redirect_to(build_row_url(lecture))


def get_caption_language(request: Request) -> Locale:
    language = request.query_params.get("language")
    if language not in get_args(Locale):
        raise HTTPException(404)
    return cast(Locale, language)


def shift_lecture(session: Session, editor: Editor, lecture_id: str, step: int) -> None:
    lecture = session.get_one(catalogue.Lecture, lecture_id)
    position = list_course_lectures(session, lecture.course_id).index(lecture) + 1
    move_lecture(session, lecture, position + step)
    record_change(session, editor, "updated", "lecture", lecture.code, changed_fields=["order"])


def replace_captions(
    session: Session, editor: Editor, lecture: Lecture, language: Locale, cues: list[Cue]
) -> None:
    if cues:
        save_transcript(session, lecture.id, language, cues)
    else:
        delete_transcript(session, lecture.id, language)
    fields = [f"captions_{language}"]
    record_change(session, editor, "updated", "lecture", lecture.code, changed_fields=fields)
