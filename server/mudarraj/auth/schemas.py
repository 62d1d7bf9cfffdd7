from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from mudarraj.accounts.schemas import UserProfile
from mudarraj.core.schemas import AnyDigits, Email, Locale, Schema, limit_text

Code = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$"), AnyDigits]
DeviceName = Annotated[str, limit_text(120, min_length=0)]


class CodeRequest(Schema):
    email: Email
    locale: Locale = "en"


class VerifyRequest(CodeRequest):
    code: Code
    device_name: DeviceName = ""


class RefreshRequest(Schema):
    refresh_token: Annotated[str, limit_text(1000)]


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    user: UserProfile


class DeviceSummary(Schema):
    id: str
    name: str
    created_at: datetime
    last_used_at: datetime
    is_current: bool
