"""Test data, created through the API. Keyword arguments override fields of the JSON body."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from teian.clock import get_current_time
from teian.emails.models import EmailJob

RED = "#DC2626"
BLUE = "#2563EB"
STATUS_ORDER = ["todo", "in_progress", "in_review", "done"]


def generate_id():
    return str(uuid4())


def format_time(**offset):
    """Return the current time plus `offset`, which takes the arguments of timedelta."""
    return (get_current_time() + timedelta(**offset)).isoformat()


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


def build_report_body(**fields):
    return {"id": generate_id(), "title": "Line 3 scrap", "sessionDate": "2027-03-01", **fields}


def build_participant_body(**fields):
    return {"id": generate_id(), "name": "Aiko", "color": RED, **fields}


def build_idea_body(participant, **fields):
    return {"id": generate_id(), "participantId": participant["id"], "text": "Add a jig", **fields}


def build_action_item_body(**fields):
    assignees = [{"email": "assignee@example.com"}]
    return {"id": generate_id(), "title": "Fix the guard", "assignees": assignees, **fields}


def create_report(client, **fields):
    return read_json(client.post("/reports", json=build_report_body(**fields)))


def get_report(client, report):
    return read_json(client.get(f"/reports/{report['id']}"))


def add_participant(client, report, **fields):
    body = build_participant_body(**fields)
    return read_json(client.post(f"/reports/{report['id']}/participants", json=body))


def add_idea(client, participant, **fields):
    body = build_idea_body(participant, **fields)
    return read_json(client.post(f"/reports/{participant['reportId']}/ideas", json=body))


def create_complete_report(client, **fields):
    report = create_report(client, **fields)
    add_idea(client, add_participant(client, report))
    return read_json(client.post(f"/reports/{report['id']}/complete"))


def get_action_item(client, item):
    return read_json(client.get(f"/action-items/{item['id']}"))


def post_move(client, item, to_status, **fields):
    return client.post(f"/action-items/{item['id']}/moves", json={"toStatus": to_status, **fields})


def move_action_item(client, item, to_status, **fields):
    return read_json(post_move(client, item, to_status, **fields))


def create_action_item(client, status="todo", **fields):
    """Create an item and take it through the workflow to `status`."""
    item = read_json(client.post("/action-items", json=build_action_item_body(**fields)))
    edit_time = {"updatedAt": item["updatedAt"]}
    if status != "todo":
        read_json(client.post(f"/action-items/{item['id']}/acknowledge", json=edit_time))
    for to_status in STATUS_ORDER[1 : STATUS_ORDER.index(status) + 1]:
        item = move_action_item(client, item, to_status, **edit_time)
    return item


def list_email_recipients(session, kind):
    return sorted(session.scalars(select(EmailJob.recipient).where(EmailJob.kind == kind)))
