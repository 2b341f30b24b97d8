"""The owner's calls that create and revoke a report's links."""

from collections.abc import Callable
from uuid import UUID

from fastapi import APIRouter, Response

from teian.links import service
from teian.reports import schemas
from teian.reports.models import Report
from teian.reports.responses import build_report_response
from teian.reports.service import get_report
from teian.settings import AppSettings, Settings
from teian.sync.dependencies import OwnerTransaction
from teian.sync.writes import Write

router = APIRouter(prefix="/reports/{report_id}", tags=["links"])


def apply_link_change(
    write: Write, settings: Settings, report_id: UUID, change_link: Callable[[Report], None]
) -> Response:
    if not write.is_replay:
        report = get_report(write, report_id)
        change_link(report)
        report.revision = write.revision
    return build_report_response(write.session, settings, write.owner_id, report_id)


@router.put("/share-link", response_model=schemas.Report)
def create_share_link(
    report_id: UUID, transaction: OwnerTransaction, settings: AppSettings
) -> Response:
    """Publish the report as a read-only page. An existing link is kept."""
    with transaction as write:
        return apply_link_change(write, settings, report_id, service.open_share_link)


@router.delete("/share-link", response_model=schemas.Report)
def revoke_share_link(
    report_id: UUID, transaction: OwnerTransaction, settings: AppSettings
) -> Response:
    with transaction as write:
        return apply_link_change(write, settings, report_id, service.close_share_link)


@router.put("/contribution-link", response_model=schemas.Report)
def create_contribution_link(
    report_id: UUID, transaction: OwnerTransaction, settings: AppSettings
) -> Response:
    """Accept ideas from a public page for 24 hours. A link that is still open is kept."""
    with transaction as write:
        return apply_link_change(write, settings, report_id, service.open_contribution_link)


@router.delete("/contribution-link", response_model=schemas.Report)
def revoke_contribution_link(
    report_id: UUID, transaction: OwnerTransaction, settings: AppSettings
) -> Response:
    with transaction as write:
        return apply_link_change(write, settings, report_id, service.close_contribution_link)
