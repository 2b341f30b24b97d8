from sqlalchemy import select
from sqlalchemy.orm import Session

from teian.action_items.models import ActionItem, ActionItemStatus, Comment, StatusChange


def find_send_back_comment(session: Session, action_item: ActionItem) -> Comment | None:
    """Return the comment of the move that sent `action_item` back, until it is moved again."""
    if action_item.status != ActionItemStatus.IN_PROGRESS:
        return None
    # A move and its comment are written in one transaction, so they have the same revision.
    return session.scalar(
        select(Comment)
        .join(StatusChange, StatusChange.created_revision == Comment.created_revision)
        .where(
            Comment.action_item_id == action_item.id,
            StatusChange.action_item_id == action_item.id,
            StatusChange.from_status == ActionItemStatus.IN_REVIEW,
        )
        .order_by(Comment.created_revision.desc())
        .limit(1)
    )
