"""The owner's steps from To Do to Done: acknowledge, comment and move."""

from datetime import datetime
from uuid import UUID

from teian.action_items.models import ActionItem, Comment, StatusChange
from teian.action_items.schemas import CommentCreate, MoveCreate
from teian.action_items.service import allocate_card_position, get_action_item
from teian.action_items.transitions import APPROVE, SEND_BACK, check_transition
from teian.awards.service import record_done_action_item
from teian.emails.queue import enqueue_sent_back_emails
from teian.sync.entities import check_id_is_unused, edit_entity, is_already_created
from teian.sync.writes import Write


def acknowledge_action_item(write: Write, item_id: UUID, edit_time: datetime) -> None:
    item = get_action_item(write, item_id)
    if item.acknowledged_at is None:
        edit_entity(write, item, edit_time)
        item.acknowledged_at = edit_time


def insert_comment(
    write: Write, item: ActionItem, comment_id: UUID, text: str, created_at: datetime
) -> Comment:
    comment = Comment(
        id=comment_id,
        action_item_id=item.id,
        author_id=write.owner_id,
        text=text,
        created_revision=write.revision,
        created_at=created_at,
    )
    write.session.add(comment)
    item.revision = write.revision
    return comment


def add_comment(write: Write, item_id: UUID, body: CommentCreate) -> None:
    item = get_action_item(write, item_id)
    if not is_already_created(write.session, Comment, body.id, action_item_id=item.id):
        insert_comment(write, item, body.id, body.text, body.updated_at)


def send_back(write: Write, item: ActionItem, comment: Comment) -> None:
    item.work_finished = False
    for assignment in item.assignments:
        assignment.work_finished_at = None
    enqueue_sent_back_emails(write.session, item, comment)


def move_action_item(write: Write, item_id: UUID, body: MoveCreate) -> None:
    item = get_action_item(write, item_id)
    # Read before the item changes, so that autoflush does not update its row twice.
    position = allocate_card_position(write, item.id, body.to_status, body.before_id)
    edit_entity(write, item, body.updated_at)
    transition = (item.status, body.to_status)
    check_transition(
        transition, is_acknowledged=item.acknowledged_at is not None, has_comment=bool(body.comment)
    )

    write.session.add(
        StatusChange(
            action_item_id=item.id,
            from_status=item.status,
            to_status=body.to_status,
            by_id=write.owner_id,
            created_revision=write.revision,
            at=body.updated_at,
        )
    )
    item.status = body.to_status
    item.position = position
    if transition == APPROVE:
        item.completed_at = body.updated_at
        record_done_action_item(write.session, write.owner_id)
    if body.comment:
        check_id_is_unused(write.session, Comment, body.comment_id)
        comment = insert_comment(write, item, body.comment_id, body.comment, body.updated_at)
        if transition == SEND_BACK:
            send_back(write, item, comment)
