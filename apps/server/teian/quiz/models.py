from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from teian.database import Base


class QuizAttempt(Base):
    __tablename__ = "quiz_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    score: Mapped[int]
    answers: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    taken_at: Mapped[datetime]
