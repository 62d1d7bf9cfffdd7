"""Sends and verifies sign-in codes. Hashing and SMTP stay outside the transactions."""

import secrets
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

from mudarraj.auth import code_store
from mudarraj.auth.models import CodePurpose, SignInCode
from mudarraj.core.context import Context
from mudarraj.core.errors import UnavailableError
from mudarraj.core.mailer import Mail
from mudarraj.core.schemas import Locale
from mudarraj.core.threads import run_in_pool

HASHER = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19456, parallelism=1)])
# Each hash takes 19 MB and one core, so a burst of sign-ins queues instead of starving requests.
# One fixed thread also means that the allocator keeps those 19 MB in only one arena.
HASH_POOL = ThreadPoolExecutor(1)

MAIL_SUBJECTS: dict[Locale, str] = {
    "ar": "رمز التحقق لتسجيل الدخول إلى مدرّج",
    "en": "Your Mudarraj sign-in code",
}
MAIL_BODIES: dict[Locale, str] = {
    "ar": "رمز التحقق:\n\n{code}\n\nالرمز صالح لعشر دقائق. "
    "إن لم يكن الطلب منك فيمكن تجاهل هذه الرسالة.\n",
    "en": "Your sign-in code is:\n\n{code}\n\nIt works for ten minutes. "
    "If you did not ask for it, you can ignore this message.\n",
}


async def send_code(
    context: Context, email: str, purpose: CodePurpose, locale: Locale, client_address: str
) -> None:
    database = context.database
    address_limit = context.settings.max_codes_per_client_address
    record = SignInCode(
        email=email, purpose=purpose, client_address=client_address, created_at=context.clock.now()
    )
    # Checked again by store_code; this check spares a refused request the cost of the hash.
    await database.run_read(code_store.check_rate_limits, record, address_limit)
    code = f"{secrets.randbelow(1_000_000):06d}"
    record.code_hash = await run_in_pool(HASH_POOL, partial(HASHER.hash, code))
    await database.run_write(code_store.store_code, record, address_limit)
    try:
        await context.mailer.send(
            Mail(email, MAIL_SUBJECTS[locale], MAIL_BODIES[locale].format(code=code))
        )
    except UnavailableError:
        await database.run_write(code_store.delete_code, record.id)
        raise


async def verify_code(context: Context, email: str, purpose: CodePurpose, code: str) -> None:
    """Consume the newest code of `email`, or raise. A failed attempt is committed."""
    now = context.clock.now()
    record = await context.database.run_write(code_store.record_attempt, email, purpose, now)
    if not await run_in_pool(HASH_POOL, partial(HASHER.verify, code, record.code_hash)):
        raise code_store.InvalidCodeError
    await context.database.run_write(code_store.consume_code, record.id, now)
