from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from teian.database import Base


class AwardCode(StrEnum):
    FIRST_REPORT = auto()
    FIVE_REPORTS = auto()
    FIRST_DONE = auto()
    TEN_DONE = auto()
    QUIZ_PASS = auto()
    QUIZ_PERFECT = auto()


class AwardMetric(StrEnum):
    COMPLETED_REPORT_COUNT = auto()
    DONE_ACTION_ITEM_COUNT = auto()
    BEST_QUIZ_SCORE = auto()


class Award(Base):
    __tablename__ = "awards"
    __table_args__ = (UniqueConstraint("user_id", "code"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    code: Mapped[AwardCode]
    earned_at: Mapped[datetime]


class AwardProgress(Base):
    """A value that only increases. It is stored because the counted rows can be purged."""

    __tablename__ = "award_progress"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    metric: Mapped[AwardMetric] = mapped_column(primary_key=True)
    value: Mapped[int]
