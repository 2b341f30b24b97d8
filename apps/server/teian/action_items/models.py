from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from teian.auth.models import User
from teian.database import Base
from teian.emails.models import EmailStatus
from teian.links.tokens import generate_link_token
from teian.sync.models import SyncedEntity


class ActionItemStatus(StrEnum):
    TODO = auto()
    IN_PROGRESS = auto()
    IN_REVIEW = auto()
    DONE = auto()


class Assignment(Base):
    __tablename__ = "assignments"
    __table_args__ = (
        UniqueConstraint("action_item_id", "email"),
        Index(None, "action_item_id", "position"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    action_item_id: Mapped[UUID] = mapped_column(ForeignKey("action_items.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    name: Mapped[str | None]
    position: Mapped[int] = mapped_column(default=0)
    link_token: Mapped[str] = mapped_column(unique=True, default=generate_link_token)
    receipt_confirmed_at: Mapped[datetime | None]
    work_finished_at: Mapped[datetime | None]

    # Copied from the assignee's email jobs, so that a pull does not read them.
    last_email_status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.QUEUED)
    last_email_at: Mapped[datetime | None]
    failed_email_job_id: Mapped[UUID | None]
    is_email_delayed: Mapped[bool] = mapped_column(default=False)

    action_item: Mapped["ActionItem"] = relationship(back_populates="assignments")


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "action_item_id", "created_revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    action_item_id: Mapped[UUID] = mapped_column(ForeignKey("action_items.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    created_revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]


class StatusChange(Base):
    __tablename__ = "status_changes"
    __table_args__ = (Index(None, "action_item_id", "created_revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    action_item_id: Mapped[UUID] = mapped_column(ForeignKey("action_items.id", ondelete="CASCADE"))
    from_status: Mapped[ActionItemStatus]
    to_status: Mapped[ActionItemStatus]
    by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_revision: Mapped[int] = mapped_column(BigInteger)
    at: Mapped[datetime]


class ActionItem(SyncedEntity):
    __tablename__ = "action_items"
    __table_args__ = (
        Index(None, "owner_id", "revision", "id"),
        Index(None, "owner_id", "status", "position", "id"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        Index(
            None,
            "revision",
            postgresql_where=text("cached_json_revision IS DISTINCT FROM revision"),
        ),
        # Stores the JSON of a typical item uncompressed, which a pull reads twice as fast.
        {"postgresql_with": {"toast_tuple_target": 4096}},
    )

    report_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reports.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    description: Mapped[str]
    due_date: Mapped[date | None] = mapped_column(index=True)
    status: Mapped[ActionItemStatus] = mapped_column(default=ActionItemStatus.TODO)
    position: Mapped[int] = mapped_column(BigInteger)
    acknowledged_at: Mapped[datetime | None]
    work_finished: Mapped[bool] = mapped_column(default=False)
    completed_at: Mapped[datetime | None]
    last_reminder_at: Mapped[datetime | None]
    reminded_due_date: Mapped[date | None]

    # Only json_cache.py reads and writes these.
    cached_json: Mapped[str | None] = mapped_column(deferred=True)
    cached_json_revision: Mapped[int | None] = mapped_column(BigInteger)
    cached_json_format: Mapped[int | None] = mapped_column(BigInteger, index=True)

    owner: Mapped[User] = relationship()
    assignments: Mapped[list[Assignment]] = relationship(
        back_populates="action_item",
        order_by=Assignment.position,
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    comments: Mapped[list[Comment]] = relationship(
        order_by=Comment.created_revision, passive_deletes="all"
    )
