"""The operations of the OpenAPI document, and a valid request for each of them."""

import re
from dataclasses import dataclass

from sqlalchemy import select

from teian.api import create_api
from teian.emails.models import EmailJob
from tests import factories

OPENAPI = create_api().openapi()
SCHEMAS = OPENAPI["components"]["schemas"]
PASSWORD = "copper kettle lantern"


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    is_secured: bool
    body_schema_name: str | None
    query_names: tuple[str, ...]

    @property
    def path_names(self):
        return re.findall(r"{(\w+)}", self.path)

    @property
    def body_properties(self):
        return SCHEMAS[self.body_schema_name]["properties"] if self.body_schema_name else {}

    def __str__(self):
        return self.name


def parse_operation(path, method, definition):
    schema_match = re.search(r"#/components/schemas/(\w+)", str(definition.get("requestBody")))
    parameters = definition.get("parameters", [])
    return Operation(
        name=definition["operationId"],
        method=method,
        path=path,
        is_secured="security" in definition,
        body_schema_name=schema_match and schema_match.group(1),
        query_names=tuple(item["name"] for item in parameters if item["in"] == "query"),
    )


OPERATIONS = [
    parse_operation(path, method, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]


def create_entities(client, session, text="Sample text"):
    """Create one entity of each kind that contains `text`. Return their ids by parameter name."""
    report = factories.create_report(client, title=text)
    participant = factories.add_participant(client, report, name=text)
    idea = factories.add_idea(client, participant, text=text)
    assignees = [{"email": client.user.email}]
    item = factories.create_action_item(client, "in_review", title=text, assignees=assignees)
    comment = {"id": factories.generate_id(), "text": text}
    factories.read_json(client.post(f"/action-items/{item['id']}/comments", json=comment))
    attempt = {"id": factories.generate_id(), "answers": [0] * 10}
    factories.read_json(client.post("/quiz-attempts", json=attempt))
    job_id = session.scalar(select(EmailJob.id).where(EmailJob.action_item_id == item["id"]))
    return {
        "report_id": report["id"],
        "participant_id": participant["id"],
        "idea_id": idea["id"],
        "action_item_id": item["id"],
        "comment_id": comment["id"],
        "quiz_attempt_id": attempt["id"],
        "email_job_id": str(job_id),
    }


def build_valid_body(operation, entity_ids):
    email = {"email": "maya@example.com"}
    code = {"code": "12345678"}
    password = {"password": PASSWORD}
    return {
        None: None,
        "QueuedWrite": {},
        "SignUpRequest": {**email, **password, "displayName": "Maya"},
        "SignInRequest": {**email, **password},
        "ResetRequest": email,
        "ResetCheck": {**email, **code},
        "ResetConfirmation": {**email, **code, **password},
        "VerifyConfirmation": code,
        "UserUpdate": {"displayName": "Edited"},
        "PasswordChange": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "AccountDeletion": password,
        "ReportCreate": factories.build_report_body(),
        "ReportUpdate": {"title": "Edited"},
        "ParticipantCreate": factories.build_participant_body(color=factories.BLUE),
        "ParticipantUpdate": {"name": "Edited"},
        "IdeaCreate": factories.build_idea_body({"id": entity_ids["participant_id"]}),
        "IdeaUpdate": {"text": "Edited"},
        "ActionItemCreate": factories.build_action_item_body(),
        "ActionItemUpdate": {"title": "Edited"},
        "MoveCreate": {"toStatus": "in_progress", "comment": "Check the hinge"},
        "CommentCreate": {"id": factories.generate_id(), "text": "Looks right"},
        "QuizAttemptCreate": {"id": factories.generate_id(), "answers": [1] * 10},
    }[operation.body_schema_name]


def send_operation(client, operation, entity_ids, **body_fields):
    body = build_valid_body(operation, entity_ids)
    path = operation.path.format(**entity_ids)
    return client.request(operation.method, path, json=body | body_fields if body_fields else body)
