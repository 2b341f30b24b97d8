"""The life cycle and the URLs of public links."""

from datetime import timedelta

from teian.action_items.models import ActionItem
from teian.clock import get_current_time
from teian.errors import ConflictError, ErrorCode
from teian.links.tokens import generate_link_token
from teian.reports.models import Report, ReportStatus
from teian.settings import Settings

PAGES_PATH = "/links"
CONTRIBUTION_LINK_LIFETIME = timedelta(hours=24)


def build_assignee_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}{PAGES_PATH}/item/{token}"


def build_share_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}{PAGES_PATH}/report/{token}"


def build_contribution_url(settings: Settings, token: str) -> str:
    return f"{settings.public_url}{PAGES_PATH}/ideas/{token}"


def open_share_link(report: Report) -> None:
    report.share_token = report.share_token or generate_link_token()


def close_share_link(report: Report) -> None:
    report.share_token = None


def is_contribution_link_open(report: Report) -> bool:
    expires_at = report.contribution_expires_at
    return expires_at is not None and expires_at > get_current_time()


def open_contribution_link(report: Report) -> None:
    """Keep a link that is still open, because participants may be using it."""
    if report.status == ReportStatus.COMPLETE:
        raise ConflictError(
            ErrorCode.REPORT_COMPLETE, "a contribution link is not allowed with status=complete"
        )
    if not is_contribution_link_open(report):
        report.contribution_token = generate_link_token()
        report.contribution_expires_at = get_current_time() + CONTRIBUTION_LINK_LIFETIME


def close_contribution_link(report: Report) -> None:
    report.contribution_token = None
    report.contribution_expires_at = None


def revoke_report_links(report: Report) -> None:
    close_share_link(report)
    close_contribution_link(report)


def revoke_assignee_links(action_item: ActionItem) -> None:
    for assignment in action_item.assignments:
        assignment.link_token = generate_link_token()
