from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from teian.action_items.models import ActionItemStatus
from teian.emails.models import EmailStatus
from teian.schemas import (
    MULTILINE,
    ApiSchema,
    CalendarDate,
    EmailAddress,
    Omittable,
    OptionalPersonName,
    Title,
)
from teian.sync.schemas import Page, QueuedWrite

MAX_ASSIGNEES = 10
MAX_ASSIGNEES_WITH_DUPLICATES = 100
MAX_COMMENT_LENGTH = 1000


class AssigneeInput(ApiSchema):
    email: EmailAddress
    name: OptionalPersonName | None = None


def remove_duplicate_assignees(assignees: list[AssigneeInput]) -> list[AssigneeInput]:
    """Keep each address at its first index, with the first name that was given for it."""
    assignees_by_email: dict[str, AssigneeInput] = {}
    for assignee in assignees:
        first_entry = assignees_by_email.setdefault(assignee.email, assignee)
        first_entry.name = first_entry.name or assignee.name or None
    return list(assignees_by_email.values())


Description = Annotated[str, Field(max_length=2000), MULTILINE]
Assignees = Annotated[
    list[AssigneeInput],
    Field(min_length=1, max_length=MAX_ASSIGNEES_WITH_DUPLICATES),
    AfterValidator(remove_duplicate_assignees),
    Field(max_length=MAX_ASSIGNEES),
]


class Assignment(ApiSchema):
    id: UUID
    action_item_id: UUID
    email: str
    name: str | None
    last_email_status: EmailStatus
    last_email_at: datetime | None
    failed_email_job_id: UUID | None
    is_email_delayed: bool
    receipt_confirmed_at: datetime | None
    work_finished_at: datetime | None


class Comment(ApiSchema):
    id: UUID
    action_item_id: UUID
    author_id: UUID
    text: str
    created_at: datetime


class StatusChange(ApiSchema):
    id: UUID
    action_item_id: UUID
    from_status: ActionItemStatus = Field(alias="from")
    to_status: ActionItemStatus = Field(alias="to")
    by_id: UUID
    at: datetime


class ActionItem(ApiSchema):
    id: UUID
    owner_id: UUID
    report_id: UUID | None
    title: str
    description: str
    due_date: date | None
    status: ActionItemStatus
    position: int
    acknowledged: bool
    acknowledged_at: datetime | None
    work_finished: bool
    last_reminder_at: datetime | None
    completed_at: datetime | None
    revision: int
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None
    assignments: list[Assignment]
    comments: list[Comment]
    status_changes: list[StatusChange]


class ActionItemPage(Page):
    items: list[ActionItem]


class AssignedItem(ApiSchema):
    """An action item as one of its assignees sees it: without the report or other assignees."""

    id: UUID
    title: str
    description: str
    due_date: date | None
    status: ActionItemStatus
    assignor_name: str
    assignor_email: str
    work_finished_at: datetime | None
    created_at: datetime
    comments: list[Comment]


class ActionItemCreate(QueuedWrite):
    id: UUID
    title: Title
    description: Description = ""
    due_date: CalendarDate | None = None
    report_id: UUID | None = None
    assignees: Assignees


class ActionItemUpdate(QueuedWrite):
    title: Omittable[Title] = None
    description: Omittable[Description] = None
    due_date: CalendarDate | None = None
    report_id: UUID | None = None
    assignees: Omittable[Assignees] = None
    before_id: UUID | None = Field(
        default=None, description="null moves the item to the end of its column."
    )


class MoveCreate(QueuedWrite):
    to_status: ActionItemStatus
    before_id: UUID | None = None
    comment: Annotated[str, Field(max_length=MAX_COMMENT_LENGTH), MULTILINE] | None = None
    comment_id: UUID = Field(default_factory=uuid4)


class CommentCreate(QueuedWrite):
    id: UUID
    text: Annotated[str, Field(min_length=1, max_length=MAX_COMMENT_LENGTH), MULTILINE]
