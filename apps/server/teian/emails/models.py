from datetime import datetime
from enum import StrEnum, auto
from typing import TYPE_CHECKING
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from teian.clock import get_current_time
from teian.database import Base

if TYPE_CHECKING:
    from teian.action_items.models import ActionItem, Assignment, Comment


class EmailKind(StrEnum):
    ASSIGNED = auto()
    SENT_BACK = auto()
    WORK_FINISHED = auto()
    REMINDER = auto()


class EmailStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class EmailJob(Base):
    __tablename__ = "email_jobs"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("status = 'queued'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    action_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("action_items.id", ondelete="CASCADE"), index=True
    )
    assignment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assignments.id", ondelete="CASCADE"), index=True
    )
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="SET NULL"), index=True
    )
    recipient: Mapped[str]
    kind: Mapped[EmailKind]
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.QUEUED)
    attempts: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_delayed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    sent_at: Mapped[datetime | None]

    action_item: Mapped["ActionItem"] = relationship()
    assignment: Mapped["Assignment"] = relationship()
    comment: Mapped["Comment | None"] = relationship()
