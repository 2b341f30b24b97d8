from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response

from teian.auth.dependencies import CurrentUser
from teian.database import DatabaseSession
from teian.reports import schemas, service
from teian.reports.responses import build_report_page_response, build_report_response
from teian.settings import AppSettings
from teian.sync.dependencies import BodyEditTime, OwnerTransaction, PullParameters, QueryEditTime

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("", response_model=schemas.ReportPage)
def list_reports(
    request: Request,
    query: PullParameters,
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
) -> Response:
    return build_report_page_response(request, session, settings, user, query)


@router.post("", response_model=schemas.Report, status_code=HTTPStatus.CREATED)
def create_report(
    body: schemas.ReportCreate, transaction: OwnerTransaction, settings: AppSettings
) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.create_report(write, body)
        return build_report_response(
            write.session, settings, write.owner_id, body.id, HTTPStatus.CREATED
        )


@router.get("/{report_id}", response_model=schemas.Report)
def get_report(
    report_id: UUID, session: DatabaseSession, settings: AppSettings, user: CurrentUser
) -> Response:
    return build_report_response(session, settings, user.id, report_id)


@router.patch("/{report_id}", response_model=schemas.Report)
def update_report(
    report_id: UUID,
    body: schemas.ReportUpdate,
    transaction: OwnerTransaction,
    settings: AppSettings,
) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.update_report(write, report_id, body)
        return build_report_response(write.session, settings, write.owner_id, report_id)


@router.delete("/{report_id}", response_model=schemas.Report)
def delete_report(
    report_id: UUID, transaction: OwnerTransaction, edit_time: QueryEditTime, settings: AppSettings
) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.delete_report(write, report_id, edit_time)
        return build_report_response(write.session, settings, write.owner_id, report_id)


@router.post("/{report_id}/complete", response_model=schemas.Report)
def complete_report(
    report_id: UUID, transaction: OwnerTransaction, edit_time: BodyEditTime, settings: AppSettings
) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.complete_report(write, report_id, edit_time)
        return build_report_response(write.session, settings, write.owner_id, report_id)


@router.post("/{report_id}/restore", response_model=schemas.Report)
def restore_report(
    report_id: UUID, transaction: OwnerTransaction, edit_time: BodyEditTime, settings: AppSettings
) -> Response:
    with transaction as write:
        if not write.is_replay:
            service.restore_report(write, report_id, edit_time)
        return build_report_response(write.session, settings, write.owner_id, report_id)
