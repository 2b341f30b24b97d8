"""The columns and child rows behind the JSON of an action item."""

from sqlalchemy import bindparam

from teian.action_items import schemas
from teian.action_items.models import ActionItem, Assignment, Comment, StatusChange
from teian.auth.models import User
from teian.sync.serialization import nest_rows, select_fields

ASSIGNMENTS = (
    select_fields(schemas.Assignment, Assignment)
    .where(Assignment.action_item_id == ActionItem.id)
    .order_by(Assignment.position)
)
COMMENTS = (
    select_fields(schemas.Comment, Comment)
    .where(Comment.action_item_id == ActionItem.id)
    .order_by(Comment.created_revision)
)
STATUS_CHANGES = (
    select_fields(schemas.StatusChange, StatusChange)
    .where(StatusChange.action_item_id == ActionItem.id)
    .order_by(StatusChange.created_revision)
)
ACTION_ITEM_FIELDS = select_fields(
    schemas.ActionItem,
    ActionItem,
    acknowledged=ActionItem.acknowledged_at.is_not(None),
    assignments=nest_rows(ASSIGNMENTS, ActionItem),
    comments=nest_rows(COMMENTS, ActionItem),
    status_changes=nest_rows(STATUS_CHANGES, ActionItem),
)
ASSIGNED_ITEMS = (
    select_fields(
        schemas.AssignedItem,
        ActionItem,
        assignor_name=User.display_name,
        assignor_email=User.email,
        work_finished_at=Assignment.work_finished_at,
        comments=nest_rows(COMMENTS, ActionItem),
    )
    .join(ActionItem.owner)
    .join(ActionItem.assignments)
    .where(Assignment.email == bindparam("email"), ActionItem.deleted_at.is_(None))
)
