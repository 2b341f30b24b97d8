"""The page of one action item for one assignee. Nothing on it acknowledges or moves the item."""

from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Form, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from teian.action_items.assignees import mark_work_finished
from teian.action_items.models import Assignment
from teian.action_items.send_back import find_send_back_comment
from teian.clock import get_current_time
from teian.database import DatabaseSession
from teian.links.dependencies import LinkToken, begin_link_write
from teian.links.rendering import get_url_path, redirect_to_page, render_page
from teian.links.service import build_assignee_url
from teian.links.tokens import InvalidLinkError
from teian.settings import AppSettings

router = APIRouter(prefix="/item")


def get_linked_assignment(session: Session, token: str) -> Assignment:
    assignment = session.scalar(select(Assignment).where(Assignment.link_token == token))
    if assignment is None:
        raise InvalidLinkError
    return assignment


@router.api_route("/{token:path}", methods=["GET", "HEAD"])
def show_assignment(
    link_token: LinkToken, session: DatabaseSession, settings: AppSettings
) -> Response:
    assignment = get_linked_assignment(session, link_token)
    item = assignment.action_item
    context = {
        "item": item,
        "assignment": assignment,
        "owner_name": item.owner.display_name,
        "time_zone": ZoneInfo(item.owner.time_zone),
        "is_sent_back": find_send_back_comment(session, item) is not None,
        "page_path": get_url_path(build_assignee_url(settings, link_token)),
    }
    return render_page(settings, "assignee.html", context)


@router.post("/{token:path}")
def answer_assignment(
    link_token: LinkToken,
    answer: Annotated[Literal["receipt", "work_finished"], Form()],
    session: DatabaseSession,
    settings: AppSettings,
) -> Response:
    owner_id = get_linked_assignment(session, link_token).action_item.owner_id
    write = begin_link_write(session, settings, link_token, owner_id)
    # The link may have been revoked while this request waited for the lock.
    assignment = get_linked_assignment(session, link_token)
    if answer == "work_finished":
        mark_work_finished(write, assignment.action_item, assignment)
    elif assignment.receipt_confirmed_at is None:
        assignment.receipt_confirmed_at = get_current_time()
        assignment.action_item.revision = write.revision
    return redirect_to_page(get_url_path(build_assignee_url(settings, link_token)))
