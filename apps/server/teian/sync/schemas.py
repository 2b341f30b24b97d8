from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field

from teian.clock import get_current_time
from teian.schemas import ApiSchema

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def clamp_edit_time(edit_time: datetime) -> datetime:
    """Cap at server time, so that a device with a fast clock cannot block later edits."""
    return min(max(edit_time, UNIX_EPOCH), get_current_time()).astimezone(UTC)


EditTime = Annotated[AwareDatetime, AfterValidator(clamp_edit_time)]


class QueuedWrite(ApiSchema):
    updated_at: EditTime = Field(
        default_factory=get_current_time,
        description="When the user made the change. Capped at, and defaults to, server time.",
    )


class PullQuery(ApiSchema):
    since_revision: int = Field(
        default=0, ge=0, description="`revision` of the previous pull; 0 loads everything."
    )
    page_token: str | None = Field(
        default=None,
        pattern=r"^[0-9]{1,18}-[0-9a-f]{32}$",
        description="`nextPageToken` of the previous page, sent with the same `sinceRevision`.",
    )


class Page(ApiSchema):
    revision: int = Field(description="On the last page: the next pull's `sinceRevision`.")
    next_page_token: str | None
