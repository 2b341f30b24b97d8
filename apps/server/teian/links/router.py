"""The owner's calls that create and revoke a report's links."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from teian.database import DatabaseSession
from teian.links import service
from teian.links.tokens import generate_link_token
from teian.reports import schemas
from teian.reports.models import Report
from teian.reports.responses import build_report_response
from teian.reports.service import get_report
from teian.settings import AppSettings
from teian.sync.dependencies import OwnerWrite

router = APIRouter(prefix="/reports/{report_id}", tags=["links"])


def begin_report_change(report_id: UUID, write: OwnerWrite) -> Report:
    report = get_report(write, report_id)
    report.revision = write.revision
    return report


ChangedReport = Annotated[Report, Depends(begin_report_change)]


@router.put("/share-link", response_model=schemas.Report)
def create_share_link(
    report: ChangedReport, session: DatabaseSession, settings: AppSettings
) -> Response:
    """Publish the report as a read-only page. An existing link is kept."""
    report.share_token = report.share_token or generate_link_token()
    return build_report_response(session, settings, report.owner_id, report.id)


@router.delete("/share-link", response_model=schemas.Report)
def revoke_share_link(
    report: ChangedReport, session: DatabaseSession, settings: AppSettings
) -> Response:
    report.share_token = None
    return build_report_response(session, settings, report.owner_id, report.id)


@router.put("/contribution-link", response_model=schemas.Report)
def create_contribution_link(
    report: ChangedReport, session: DatabaseSession, settings: AppSettings
) -> Response:
    """Accept ideas from a public page for 24 hours. A link that is still open is kept."""
    service.open_contribution_link(report)
    return build_report_response(session, settings, report.owner_id, report.id)


@router.delete("/contribution-link", response_model=schemas.Report)
def revoke_contribution_link(
    report: ChangedReport, session: DatabaseSession, settings: AppSettings
) -> Response:
    service.close_contribution_link(report)
    return build_report_response(session, settings, report.owner_id, report.id)
