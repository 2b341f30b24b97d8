from datetime import datetime
from uuid import UUID

from sqlalchemy import case, update

from teian.action_items.models import ActionItem
from teian.awards.service import record_completed_report
from teian.links.service import close_contribution_link, revoke_report_links
from teian.reports.ideas import ReportNeedsIdeaError, count_ideas
from teian.reports.models import Idea, Report, ReportStatus
from teian.reports.schemas import ReportCreate, ReportUpdate, SectionRename
from teian.sync.entities import (
    copy_given_fields,
    edit_entity,
    get_owned_entity,
    is_already_created,
    restore_entity,
    soft_delete_entity,
)
from teian.sync.writes import Write


def get_report(write: Write, report_id: UUID, *, include_deleted: bool = False) -> Report:
    return get_owned_entity(write, Report, report_id, include_deleted=include_deleted)


def create_report(write: Write, body: ReportCreate) -> None:
    if is_already_created(write.session, Report, body.id, owner_id=write.owner_id):
        return
    write.session.add(
        Report(
            **body.model_dump(by_alias=False),
            owner_id=write.owner_id,
            revision=write.revision,
            created_at=body.updated_at,
        )
    )


def relabel_ideas(write: Write, report: Report, renames: list[SectionRename]) -> None:
    """Apply all renames at once, so that two labels can swap; an unknown label becomes null."""
    new_labels = {label: label for label in report.sections} | {
        rename.from_label: rename.to_label
        for rename in renames
        if rename.to_label in report.sections
    }
    write.session.execute(
        update(Idea)
        .where(Idea.report_id == report.id, Idea.section_label.is_not(None))
        .values(section_label=case(new_labels, value=Idea.section_label) if new_labels else None),
        execution_options={"synchronize_session": False},
    )


def update_report(write: Write, report_id: UUID, body: ReportUpdate) -> None:
    report = get_report(write, report_id)
    edit_entity(write, report, body.updated_at)
    copy_given_fields(report, body, "title", "problem", "session_date", "facilitator_name")
    if body.sections is not None:
        report.sections = body.sections
        relabel_ideas(write, report, body.section_renames)


def complete_report(write: Write, report_id: UUID, edit_time: datetime) -> None:
    report = get_report(write, report_id)
    if report.status is ReportStatus.COMPLETE:
        return
    if count_ideas(write, report) == 0:
        raise ReportNeedsIdeaError
    edit_entity(write, report, edit_time)
    report.status = ReportStatus.COMPLETE
    close_contribution_link(report)
    record_completed_report(write.session, write.owner_id)


def delete_report(write: Write, report_id: UUID, edit_time: datetime) -> None:
    report = get_report(write, report_id, include_deleted=True)
    if report.deleted_at:
        return
    soft_delete_entity(write, report, edit_time)
    revoke_report_links(report)
    write.session.execute(
        update(ActionItem)
        .where(ActionItem.report_id == report.id)
        .values(report_id=None, revision=write.revision)
    )


def restore_report(write: Write, report_id: UUID, edit_time: datetime) -> None:
    report = get_report(write, report_id, include_deleted=True)
    if report.deleted_at:
        restore_entity(write, report, edit_time)
