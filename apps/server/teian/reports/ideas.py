from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from teian.errors import ConflictError, ErrorCode, NotFoundError
from teian.reports.models import Idea, Report, ReportStatus
from teian.reports.participants import get_participant
from teian.reports.schemas import MAX_IDEAS, IdeaCreate, IdeaUpdate
from teian.sync.entities import copy_given_fields, find_by_id, is_already_created
from teian.sync.positions import OrderedList
from teian.sync.writes import Write, record_edit

IS_IN_REPORT = Idea.report_id == bindparam("report_id")
REPORT_IDEAS = OrderedList(Idea, IS_IN_REPORT)
COUNT_IDEAS = select(func.count()).where(IS_IN_REPORT)


class ReportNeedsIdeaError(ConflictError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.REPORT_NEEDS_IDEA, "status=complete requires at least 1 idea")


def find_idea(write: Write, report: Report, idea_id: UUID) -> Idea | None:
    idea = find_by_id(write.session, Idea, idea_id)
    return idea if idea and idea.report_id == report.id else None


def count_ideas(write: Write, report: Report) -> int:
    return write.session.scalars(COUNT_IDEAS, {"report_id": report.id}).one()


def resolve_section_label(report: Report, label: str | None) -> str | None:
    """Another device may have removed the section; the idea is then kept without one."""
    return label if label in report.sections else None


def allocate_idea_position(
    write: Write, report: Report, idea_id: UUID, before_id: UUID | None
) -> int:
    return REPORT_IDEAS.allocate_position(write, idea_id, before_id, report_id=report.id)


def add_idea(write: Write, report: Report, body: IdeaCreate) -> None:
    if is_already_created(write.session, Idea, body.id, report_id=report.id):
        return
    participant = get_participant(write, report, body.participant_id)
    if count_ideas(write, report) >= MAX_IDEAS:
        raise ConflictError(ErrorCode.IDEA_LIMIT_REACHED, f"a report has at most {MAX_IDEAS} ideas")
    write.session.add(
        Idea(
            id=body.id,
            report_id=report.id,
            participant_id=participant.id,
            text=body.text,
            section_label=resolve_section_label(report, body.section_label),
            position=allocate_idea_position(write, report, body.id, body.before_id),
            created_at=body.updated_at,
            updated_at=body.updated_at,
        )
    )
    report.revision = write.revision


def update_idea(write: Write, report: Report, idea_id: UUID, body: IdeaUpdate) -> None:
    idea = find_idea(write, report, idea_id)
    if idea is None:
        raise NotFoundError("Idea", idea_id)
    if body.participant_id is not None:
        idea.participant_id = get_participant(write, report, body.participant_id).id
    if "before_id" in body.model_fields_set:
        idea.position = allocate_idea_position(write, report, idea.id, body.before_id)
    if "section_label" in body.model_fields_set:
        idea.section_label = resolve_section_label(report, body.section_label)
    copy_given_fields(idea, body, "text")
    record_edit(idea, body.updated_at)
    report.revision = write.revision


def delete_idea(write: Write, report: Report, idea_id: UUID, edit_time: datetime) -> None:
    idea = find_idea(write, report, idea_id)
    if idea is None:
        return
    if report.status is ReportStatus.COMPLETE and count_ideas(write, report) == 1:
        raise ReportNeedsIdeaError
    record_edit(idea, edit_time)
    write.session.delete(idea)
    report.revision = write.revision
