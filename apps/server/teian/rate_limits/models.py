from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from teian.database import Base


class RateLimitCounter(Base):
    """The attempts in one fixed window, which starts at its first attempt."""

    __tablename__ = "rate_limit_counters"

    # Keys contain email and IP addresses, so only their digest is stored.
    key_digest: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
