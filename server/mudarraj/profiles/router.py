from fastapi import APIRouter

from mudarraj.accounts.schemas import UserProfile
from mudarraj.auth.caller import CallerDependency
from mudarraj.profiles import service
from mudarraj.profiles.schemas import ProfileUpdate

router = APIRouter(tags=["profiles"])


@router.get("/me")
async def get_profile(caller: CallerDependency) -> UserProfile:
    return await caller.run_read(service.get_profile)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, caller: CallerDependency) -> UserProfile:
    return await caller.run_write(service.update_profile, body)
