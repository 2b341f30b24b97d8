from fastapi import APIRouter, Response
from sqlalchemy import select

from teian.database import DatabaseSession
from teian.links.dependencies import LinkToken
from teian.links.rendering import render_page
from teian.links.report_views import (
    build_idea_views,
    build_participant_views,
    group_ideas_by_section,
)
from teian.links.tokens import InvalidLinkError
from teian.reports.models import Report
from teian.settings import AppSettings

router = APIRouter(prefix="/report")


@router.api_route("/{token:path}", methods=["GET", "HEAD"])
def show_shared_report(
    link_token: LinkToken, session: DatabaseSession, settings: AppSettings
) -> Response:
    report = session.scalar(select(Report).where(Report.share_token == link_token))
    if report is None:
        raise InvalidLinkError
    participants = build_participant_views(report)
    idea_groups = group_ideas_by_section(report.sections, build_idea_views(report, participants))
    context = {"report": report, "participants": participants, "idea_groups": idea_groups}
    return render_page(settings, "shared_report.html", context)
