from http import HTTPStatus
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import Select, Text, bindparam, case, func
from sqlalchemy.orm import Session

from teian.auth.models import User
from teian.errors import NotFoundError
from teian.links.service import build_contribution_url, build_share_url
from teian.reports import schemas
from teian.reports.models import Idea, Participant, Report
from teian.settings import Settings
from teian.sync import pulls
from teian.sync.responses import build_json_response
from teian.sync.schemas import PullQuery
from teian.sync.serialization import build_json_column, nest_rows, select_fields, select_json
from teian.sync.writes import Write

PAGE_SIZE = 20

PARTICIPANT_FIELDS = select_fields(schemas.Participant, Participant)
IDEA_FIELDS = select_fields(schemas.Idea, Idea)
CONTRIBUTION_LINK = func.json_build_object(
    "url",
    bindparam("contribution_url_prefix", type_=Text) + Report.contribution_token,
    "expiresAt",
    Report.contribution_expires_at,
)
REPORT_FIELDS = select_fields(
    schemas.Report,
    Report,
    share_url=bindparam("share_url_prefix", type_=Text) + Report.share_token,
    contribution_link=case((Report.contribution_token.is_not(None), CONTRIBUTION_LINK)),
    participants=nest_rows(
        PARTICIPANT_FIELDS.where(Participant.report_id == Report.id).order_by(
            Participant.created_revision
        ),
        Report,
    ),
    ideas=nest_rows(
        IDEA_FIELDS.where(Idea.report_id == Report.id).order_by(Idea.position, Idea.id), Report
    ),
)

IS_REQUESTED_REPORT = (Report.id == bindparam("report_id")) & (
    Report.owner_id == bindparam("owner_id")
)
SELECT_REPORT = select_json(REPORT_FIELDS.where(IS_REQUESTED_REPORT))
SELECT_REPORT_PAGE = pulls.select_page(build_json_column(REPORT_FIELDS, Report), Report)
SELECT_PARTICIPANT = select_json(
    PARTICIPANT_FIELDS.join(Report).where(
        IS_REQUESTED_REPORT, Participant.id == bindparam("child_id")
    )
)
SELECT_IDEA = select_json(
    IDEA_FIELDS.join(Report).where(IS_REQUESTED_REPORT, Idea.id == bindparam("child_id"))
)


def build_url_prefixes(settings: Settings) -> dict[str, str]:
    return {
        "share_url_prefix": build_share_url(settings, ""),
        "contribution_url_prefix": build_contribution_url(settings, ""),
    }


def build_report_response(
    session: Session,
    settings: Settings,
    owner_id: UUID,
    report_id: UUID,
    status_code: int = HTTPStatus.OK,
) -> Response:
    parameters = {"owner_id": owner_id, "report_id": report_id, **build_url_prefixes(settings)}
    report_json = session.scalar(SELECT_REPORT, parameters)
    if report_json is None:
        raise NotFoundError("Report", report_id)
    return build_json_response(report_json, status_code)


def build_report_page_response(
    request: Request, session: Session, settings: Settings, user: User, query: PullQuery
) -> Response:
    return pulls.build_page_response(
        request, session, user, query, SELECT_REPORT_PAGE, PAGE_SIZE, **build_url_prefixes(settings)
    )


def build_child_response(
    write: Write,
    statement: Select[str],
    report_id: UUID,
    child_id: UUID,
    status_code: int = HTTPStatus.OK,
) -> Response:
    """Answer 204 if the child was deleted between a write and its replay."""
    parameters = {"owner_id": write.owner_id, "report_id": report_id, "child_id": child_id}
    child_json = write.session.scalar(statement, parameters)
    if child_json is None:
        return Response(status_code=HTTPStatus.NO_CONTENT)
    return build_json_response(child_json, status_code)
