"""The page on which participants add ideas to a report from their own phones."""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID, uuid4, uuid5

from fastapi import APIRouter, Form, Request, Response
from pydantic import BaseModel, Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from teian.database import DatabaseSession
from teian.errors import ConflictError, ErrorCode
from teian.links.dependencies import LinkToken, begin_link_write
from teian.links.rendering import get_url_path, redirect_to_page, render_page
from teian.links.report_views import build_idea_views, build_participant_views
from teian.links.service import build_contribution_url, is_contribution_link_open
from teian.links.tokens import InvalidLinkError
from teian.reports.ideas import add_idea, resolve_section_label
from teian.reports.models import Report
from teian.reports.schemas import MAX_IDEA_LENGTH, MAX_IDEAS, IdeaCreate
from teian.schemas import MULTILINE
from teian.settings import AppSettings, Settings
from teian.sync.writes import Write

router = APIRouter(prefix="/ideas")


class IdeaForm(BaseModel):
    """Lenient, so that a refused idea can be shown again in its form."""

    form_id: UUID = Field(default_factory=uuid4)
    participant_id: str = ""
    text: Annotated[str, MULTILINE] = ""
    section_label: str = ""


def get_open_report(session: Session, token: str) -> Report:
    report = session.scalar(select(Report).where(Report.contribution_token == token))
    if report is None or not is_contribution_link_open(report):
        raise InvalidLinkError
    return report


def render_form(
    settings: Settings,
    token: str,
    report: Report,
    form: IdeaForm,
    *,
    error: str | None = None,
    is_idea_added: bool = False,
) -> Response:
    participants = build_participant_views(report)
    contributor = next((view for view in participants if str(view.id) == form.participant_id), None)
    context = {
        **form.model_dump(),
        "report": report,
        "participants": participants,
        "contributor": contributor,
        "ideas": build_idea_views(report, [contributor] if contributor else []),
        "error": error,
        "is_idea_added": is_idea_added,
        "max_idea_length": MAX_IDEA_LENGTH,
        "page_path": get_url_path(build_contribution_url(settings, token)),
    }
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK
    return render_page(settings, "contribution.html", context, status_code)


def add_submitted_idea(write: Write, report: Report, form: IdeaForm) -> str | None:
    """Add the idea, or return the reason that the participant is shown."""
    if form.participant_id not in {str(participant.id) for participant in report.participants}:
        return "That name is no longer on the list."
    if not form.text:
        return "Type your idea first."
    if len(form.text) > MAX_IDEA_LENGTH:
        return f"That's {len(form.text)} characters. Shorten it to {MAX_IDEA_LENGTH} or split it."
    idea = IdeaCreate(
        # A double submit repeats the id. Another idea from the same form, after Back, does not.
        id=uuid5(form.form_id, f"{report.id}:{form.participant_id}:{form.text}"),
        participant_id=UUID(form.participant_id),
        text=form.text,
        section_label=resolve_section_label(report, form.section_label),
    )
    try:
        add_idea(write, report, idea)
    except ConflictError as error:
        if error.code != ErrorCode.IDEA_LIMIT_REACHED:
            raise
        return f"This report is full: it holds {MAX_IDEAS} ideas. Tell the facilitator."
    return None


@router.api_route("/{token:path}", methods=["GET", "HEAD"])
def show_idea_form(
    link_token: LinkToken,
    session: DatabaseSession,
    settings: AppSettings,
    participant: str = "",
    section: str = "",
    added: str = "",
) -> Response:
    report = get_open_report(session, link_token)
    form = IdeaForm(participant_id=participant, section_label=section)
    return render_form(settings, link_token, report, form, is_idea_added=bool(added))


@router.post("/{token:path}")
def submit_idea(
    link_token: LinkToken,
    form: Annotated[IdeaForm, Form()],
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    # The error page shows this text, so that a closed link or an outage does not lose it.
    request.state.unsent_text = form.text
    owner_id = get_open_report(session, link_token).owner_id
    write = begin_link_write(session, settings, link_token, owner_id)
    # The link may have been closed while this request waited for the lock.
    report = get_open_report(session, link_token)
    if error := add_submitted_idea(write, report, form):
        return render_form(settings, link_token, report, form, error=error)
    page_path = get_url_path(build_contribution_url(settings, link_token))
    query = {"participant": form.participant_id, "section": form.section_label, "added": 1}
    return redirect_to_page(f"{page_path}?{urlencode(query)}")
