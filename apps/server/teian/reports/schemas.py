from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from teian.reports.models import ReportStatus
from teian.schemas import (
    MULTILINE,
    SINGLE_LINE,
    ApiSchema,
    CalendarDate,
    HexColor,
    Omittable,
    OptionalPersonName,
    PersonName,
    Title,
)
from teian.sync.schemas import Page, QueuedWrite

MAX_PARTICIPANTS = 30
MAX_IDEAS = 500
MAX_SECTIONS = 6
MAX_IDEA_LENGTH = 500


def remove_duplicate_labels(labels: list[str]) -> list[str]:
    return list(dict.fromkeys(labels))


Problem = Annotated[str, Field(max_length=1000), MULTILINE]
IdeaText = Annotated[str, Field(min_length=1, max_length=MAX_IDEA_LENGTH), MULTILINE]
SectionLabel = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
Sections = Annotated[
    list[SectionLabel], Field(max_length=MAX_SECTIONS), AfterValidator(remove_duplicate_labels)
]


class Participant(ApiSchema):
    id: UUID
    report_id: UUID
    name: str
    color: str
    updated_at: datetime


class ParticipantCreate(QueuedWrite):
    id: UUID
    name: PersonName
    color: HexColor


class ParticipantUpdate(QueuedWrite):
    name: Omittable[PersonName] = None
    color: Omittable[HexColor] = None


class Idea(ApiSchema):
    id: UUID
    report_id: UUID
    participant_id: UUID
    text: str
    section_label: str | None
    position: int
    created_at: datetime
    updated_at: datetime


class IdeaCreate(QueuedWrite):
    id: UUID
    participant_id: UUID
    text: IdeaText
    section_label: SectionLabel | None = None
    before_id: UUID | None = None


class IdeaUpdate(QueuedWrite):
    participant_id: Omittable[UUID] = None
    text: Omittable[IdeaText] = None
    section_label: SectionLabel | None = None
    before_id: UUID | None = Field(default=None, description="null moves the idea to the end.")


class ContributionLink(ApiSchema):
    url: str
    expires_at: datetime


class Report(ApiSchema):
    id: UUID
    owner_id: UUID
    title: str
    problem: str
    session_date: date
    facilitator_name: str
    sections: list[str]
    status: ReportStatus
    share_url: str | None
    contribution_link: ContributionLink | None
    revision: int
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None
    participants: list[Participant] = Field(max_length=MAX_PARTICIPANTS)
    ideas: list[Idea] = Field(max_length=MAX_IDEAS)


class ReportPage(Page):
    items: list[Report]


class ReportCreate(QueuedWrite):
    id: UUID
    title: Title
    problem: Problem = ""
    session_date: CalendarDate
    facilitator_name: OptionalPersonName = ""
    sections: Sections = Field(default_factory=list)


class SectionRename(ApiSchema):
    from_label: SectionLabel = Field(alias="from")
    to_label: SectionLabel = Field(alias="to")


class ReportUpdate(QueuedWrite):
    title: Omittable[Title] = None
    problem: Omittable[Problem] = None
    session_date: Omittable[CalendarDate] = None
    facilitator_name: Omittable[OptionalPersonName] = None
    sections: Omittable[Sections] = None
    section_renames: list[SectionRename] = Field(default_factory=list, max_length=MAX_SECTIONS)
