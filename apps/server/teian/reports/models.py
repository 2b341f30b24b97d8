from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from teian.database import Base
from teian.sync.models import SyncedEntity


class ReportStatus(StrEnum):
    DRAFT = auto()
    COMPLETE = auto()


class Participant(Base):
    __tablename__ = "participants"
    __table_args__ = (UniqueConstraint("report_id", "color"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    name: Mapped[str]
    color: Mapped[str]
    # Orders participants by arrival; client timestamps can be equal.
    created_revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]


class Idea(Base):
    __tablename__ = "ideas"
    __table_args__ = (Index(None, "report_id", "position", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"))
    participant_id: Mapped[UUID] = mapped_column(
        ForeignKey("participants.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    section_label: Mapped[str | None]
    position: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class Report(SyncedEntity):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "owner_id", "revision", "id"),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    title: Mapped[str]
    problem: Mapped[str]
    session_date: Mapped[date]
    facilitator_name: Mapped[str]
    sections: Mapped[list[str]] = mapped_column(JSONB)
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.DRAFT)
    share_token: Mapped[str | None] = mapped_column(unique=True)
    contribution_token: Mapped[str | None] = mapped_column(unique=True)
    contribution_expires_at: Mapped[datetime | None]

    participants: Mapped[list[Participant]] = relationship(
        order_by=Participant.created_revision, passive_deletes="all"
    )
    ideas: Mapped[list[Idea]] = relationship(
        order_by=(Idea.position, Idea.id), passive_deletes="all"
    )
