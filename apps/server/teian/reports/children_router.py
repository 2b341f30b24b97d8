"""Participants and ideas. A write answers with the one child, not with the whole report."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Response

from teian.reports import ideas, participants, schemas, service
from teian.reports.models import Report
from teian.reports.responses import SELECT_IDEA, SELECT_PARTICIPANT, build_child_response
from teian.sync.dependencies import OwnerTransaction, QueryEditTime
from teian.sync.writes import Write

CHILD_IS_DELETED: dict[int | str, dict[str, Any]] = {
    HTTPStatus.NO_CONTENT: {"description": "Done; the participant or idea no longer exists"}
}

router = APIRouter(prefix="/reports/{report_id}", tags=["reports"], responses=CHILD_IS_DELETED)


def get_parent_report(write: Write, report_id: UUID) -> Report:
    """A deleted report still accepts what was typed offline, because it can be restored."""
    return service.get_report(write, report_id, include_deleted=True)


@router.post("/participants", response_model=schemas.Participant, status_code=HTTPStatus.CREATED)
def add_participant(
    report_id: UUID, body: schemas.ParticipantCreate, transaction: OwnerTransaction
) -> Response:
    with transaction as write:
        if not write.is_replay:
            participants.add_participant(write, get_parent_report(write, report_id), body)
        return build_child_response(
            write, SELECT_PARTICIPANT, report_id, body.id, HTTPStatus.CREATED
        )


@router.patch("/participants/{participant_id}", response_model=schemas.Participant)
def update_participant(
    report_id: UUID,
    participant_id: UUID,
    body: schemas.ParticipantUpdate,
    transaction: OwnerTransaction,
) -> Response:
    with transaction as write:
        if not write.is_replay:
            participants.update_participant(
                write, get_parent_report(write, report_id), participant_id, body
            )
        return build_child_response(write, SELECT_PARTICIPANT, report_id, participant_id)


@router.delete("/participants/{participant_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_participant(
    report_id: UUID, participant_id: UUID, transaction: OwnerTransaction, edit_time: QueryEditTime
) -> None:
    with transaction as write:
        if not write.is_replay:
            report = get_parent_report(write, report_id)
            participants.delete_participant(write, report, participant_id, edit_time)


@router.post("/ideas", response_model=schemas.Idea, status_code=HTTPStatus.CREATED)
def add_idea(report_id: UUID, body: schemas.IdeaCreate, transaction: OwnerTransaction) -> Response:
    with transaction as write:
        if not write.is_replay:
            ideas.add_idea(write, get_parent_report(write, report_id), body)
        return build_child_response(write, SELECT_IDEA, report_id, body.id, HTTPStatus.CREATED)


@router.patch("/ideas/{idea_id}", response_model=schemas.Idea)
def update_idea(
    report_id: UUID, idea_id: UUID, body: schemas.IdeaUpdate, transaction: OwnerTransaction
) -> Response:
    with transaction as write:
        if not write.is_replay:
            ideas.update_idea(write, get_parent_report(write, report_id), idea_id, body)
        return build_child_response(write, SELECT_IDEA, report_id, idea_id)


@router.delete("/ideas/{idea_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_idea(
    report_id: UUID, idea_id: UUID, transaction: OwnerTransaction, edit_time: QueryEditTime
) -> None:
    with transaction as write:
        if not write.is_replay:
            ideas.delete_idea(write, get_parent_report(write, report_id), idea_id, edit_time)
