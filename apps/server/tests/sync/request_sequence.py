from tests.bulk_factories import insert_action_items, insert_ideas
from tests.factories import (
    BLUE,
    add_idea,
    add_participant,
    build_action_item_body,
    build_idea_body,
    build_participant_body,
    create_action_item,
    create_report,
    generate_id,
)


def build_requests(client, session, row_count):
    """Seed `row_count` rows of each kind, and return a request for each endpoint."""
    report = create_report(client, sections=["People"])
    participant = add_participant(client, report)
    idea = add_idea(client, participant)
    insert_ideas(session, participant, row_count)
    card_ids = insert_action_items(session, client.user, row_count + 1, report_id=report["id"])
    assignees = [{"email": f"{index}@example.com"} for index in range(min(row_count, 9))]
    item = create_action_item(client, assignees=[{"email": client.user.email}, *assignees])
    report_path, item_path = f"/reports/{report['id']}", f"/action-items/{item['id']}"
    new_participant = build_participant_body(color=BLUE)
    participant_path = f"{report_path}/participants/{new_participant['id']}"
    return [
        ("GET", "/reports", None),
        ("GET", "/action-items", None),
        ("GET", "/action-items/assigned", None),
        ("GET", report_path, None),
        ("GET", item_path, None),
        ("PATCH", report_path, {"sections": ["Team"]}),
        ("POST", f"{report_path}/participants", new_participant),
        ("PATCH", participant_path, {"name": "Ben"}),
        ("DELETE", participant_path, None),
        ("POST", f"{report_path}/ideas", build_idea_body(participant)),
        ("PATCH", f"{report_path}/ideas/{idea['id']}", {"beforeId": None}),
        ("DELETE", f"{report_path}/ideas/{idea['id']}", None),
        ("PUT", f"{report_path}/share-link", None),
        ("PUT", f"{report_path}/contribution-link", None),
        ("POST", f"{report_path}/complete", None),
        ("DELETE", report_path, None),
        ("POST", f"{report_path}/restore", None),
        ("POST", "/action-items", build_action_item_body(assignees=assignees)),
        ("PATCH", item_path, {"beforeId": card_ids[1]}),
        ("POST", f"{item_path}/reminders", None),
        ("POST", f"{item_path}/acknowledge", None),
        ("POST", f"{item_path}/comments", {"id": generate_id(), "text": "Any news?"}),
        ("POST", f"{item_path}/moves", {"toStatus": "in_progress"}),
        ("POST", f"{item_path}/work-finished", None),
        ("POST", f"{item_path}/moves", {"toStatus": "in_review"}),
        ("POST", f"{item_path}/moves", {"toStatus": "in_progress", "comment": "Loose"}),
        ("DELETE", item_path, None),
        ("POST", f"{item_path}/restore", None),
    ]
