from fastapi import APIRouter

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.schemas import Id, Page
from mudarraj.enrolments import service
from mudarraj.enrolments.schemas import CourseDetail, EnrolledCourse, EnrolmentRequest

router = APIRouter(tags=["enrolments"])


@router.get("/courses/{id}")
async def get_course(id: Id, caller: CallerDependency) -> CourseDetail:
    return await caller.run_read(service.get_course_detail, id)


@router.get("/enrolments")
async def list_enrolled_courses(caller: CallerDependency) -> Page[EnrolledCourse]:
    return Page(items=await caller.run_read(service.list_enrolled_courses))


@router.post("/enrolments")
async def enrol_in_course(body: EnrolmentRequest, caller: CallerDependency) -> EnrolledCourse:
    return await caller.run_write(service.enrol_in_free_course, body.course_id, caller.now)
