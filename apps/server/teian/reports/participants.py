from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select

from teian.errors import ConflictError, ErrorCode, NotFoundError
from teian.reports.models import Idea, Participant, Report
from teian.reports.schemas import MAX_PARTICIPANTS, ParticipantCreate, ParticipantUpdate
from teian.sync.entities import copy_given_fields, find_by_id, is_already_created
from teian.sync.writes import Write, record_edit


def find_participant(write: Write, report: Report, participant_id: UUID) -> Participant | None:
    participant = find_by_id(write.session, Participant, participant_id)
    return participant if participant and participant.report_id == report.id else None


def get_participant(write: Write, report: Report, participant_id: UUID) -> Participant:
    participant = find_participant(write, report, participant_id)
    if participant is None:
        raise NotFoundError("Participant", participant_id)
    return participant


def check_color_is_unused(report: Report, color: str) -> None:
    if any(participant.color == color for participant in report.participants):
        raise ConflictError(ErrorCode.COLOR_TAKEN, f"color={color} is in use in this report")


def add_participant(write: Write, report: Report, body: ParticipantCreate) -> None:
    if is_already_created(write.session, Participant, body.id, report_id=report.id):
        return
    if len(report.participants) >= MAX_PARTICIPANTS:
        raise ConflictError(
            ErrorCode.PARTICIPANT_LIMIT_REACHED,
            f"a report has at most {MAX_PARTICIPANTS} participants",
        )
    check_color_is_unused(report, body.color)
    report.participants.append(
        Participant(**body.model_dump(by_alias=False), created_revision=write.revision)
    )
    report.revision = write.revision


def update_participant(
    write: Write, report: Report, participant_id: UUID, body: ParticipantUpdate
) -> None:
    participant = get_participant(write, report, participant_id)
    if body.color is not None and body.color != participant.color:
        check_color_is_unused(report, body.color)
    record_edit(participant, body.updated_at)
    copy_given_fields(participant, body, "name", "color")
    report.revision = write.revision


def delete_participant(
    write: Write, report: Report, participant_id: UUID, edit_time: datetime
) -> None:
    participant = find_participant(write, report, participant_id)
    if participant is None:
        return
    if write.session.scalar(select(exists().where(Idea.participant_id == participant.id))):
        raise ConflictError(
            ErrorCode.PARTICIPANT_HAS_IDEAS, f"Participant id={participant.id} still has ideas"
        )
    record_edit(participant, edit_time)
    write.session.delete(participant)
    report.revision = write.revision
