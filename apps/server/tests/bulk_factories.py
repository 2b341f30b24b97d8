"""Large amounts of test data, inserted without the API."""

from uuid import uuid4

from sqlalchemy import insert

from teian.action_items.models import ActionItem, Assignment, Comment
from teian.clock import get_current_time
from teian.reports.models import Idea
from teian.sync.positions import POSITION_GAP


def insert_ideas(session, participant, count):
    now = get_current_time()
    shared_fields = {
        "report_id": participant["reportId"],
        "participant_id": participant["id"],
        "created_at": now,
        "updated_at": now,
    }
    ideas = [
        {"id": uuid4(), "text": f"Idea {index}", "position": index * POSITION_GAP, **shared_fields}
        for index in range(count)
    ]
    session.execute(insert(Idea), ideas)
    session.commit()


def insert_action_items(session, owner, count, **fields):
    """Insert items with one assignee and one comment each, all at revision 1."""
    now = get_current_time()
    item_ids = [uuid4() for _ in range(count)]
    item_fields = {"owner_id": owner.id, "revision": 1, "created_at": now, "updated_at": now}
    item_fields |= {"title": "Fix the guard", "description": "", **fields}
    comment_fields = {"author_id": owner.id, "text": "ok", "created_revision": 1, "created_at": now}
    session.execute(
        insert(ActionItem),
        [
            {"id": item_id, "position": index * POSITION_GAP, **item_fields}
            for index, item_id in enumerate(item_ids)
        ],
    )
    session.execute(
        insert(Assignment),
        [{"action_item_id": item_id, "email": "assignee@example.com"} for item_id in item_ids],
    )
    session.execute(
        insert(Comment),
        [{"id": uuid4(), "action_item_id": item_id, **comment_fields} for item_id in item_ids],
    )
    session.commit()
    return [str(item_id) for item_id in item_ids]
