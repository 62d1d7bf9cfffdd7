from fastapi import APIRouter

from mudarraj.auth.caller import CallerDependency
from mudarraj.core.schemas import Page
from mudarraj.plans.merge import merge_lectures
from mudarraj.plans.models import PlanGroup, StudyPlan
from mudarraj.plans.schemas import PlanGroupChange, PlanGroupItem, StudyPlanChange, StudyPlanItem
from mudarraj.sync.collection import RevisionCursor, SyncedCollection
from mudarraj.sync.schemas import SyncBatch, SyncPage

router = APIRouter(tags=["plans"])

groups = SyncedCollection(
    PlanGroup, PlanGroupItem, max_record_count=200, tombstone_values={"name": ""}
)
plans = SyncedCollection(
    StudyPlan,
    StudyPlanItem,
    max_record_count=500,
    tombstone_values={
        "name": "",
        "group_id": None,
        "items": [],
        "exam_date": None,
        "study_weekdays": [],
    },
    field_mergers={"items": merge_lectures},
)


@router.put("/plans")
async def save_plans(
    body: SyncBatch[StudyPlanChange], caller: CallerDependency
) -> Page[StudyPlanItem]:
    return await caller.run_write(plans.save_changes, body.items, caller.now)


@router.get("/plans")
async def list_plan_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[StudyPlanItem]:
    return await caller.run_read(plans.list_changes, cursor)


@router.put("/plan-groups")
async def save_plan_groups(
    body: SyncBatch[PlanGroupChange], caller: CallerDependency
) -> Page[PlanGroupItem]:
    return await caller.run_write(groups.save_changes, body.items, caller.now)


@router.get("/plan-groups")
async def list_plan_group_changes(
    caller: CallerDependency, cursor: RevisionCursor = ""
) -> SyncPage[PlanGroupItem]:
    return await caller.run_read(groups.list_changes, cursor)
