from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from mudarraj.backoffice.models import AuditEntry


@dataclass(frozen=True)
class Editor:
    """The author and time of a change. `administrator_id` is None on the command line."""

    administrator_id: str | None
    now: datetime


def record_change(
    session: Session,
    editor: Editor,
    action: str,
    kind: str,
    reference: str = "",
    *,
    user_id: str | None = None,
    changed_fields: Sequence[str] = (),
) -> None:
    """Add an audit entry to the transaction that makes the change."""
    session.add(
        AuditEntry(
            administrator_id=editor.administrator_id,
            action=action,
            kind=kind,
            reference=reference,
            user_id=user_id,
            changed_fields=list(changed_fields),
            created_at=editor.now,
        )
    )


def list_changed_fields(row: object, values: Mapping[str, object]) -> list[str]:
    return [name for name, value in values.items() if getattr(row, name) != value]
