"""The move rules. The app mirrors them; test-cases/status-transitions.json keeps both equal."""

from teian.action_items.models import ActionItemStatus
from teian.errors import ConflictError, ErrorCode

START_WORK = (ActionItemStatus.TODO, ActionItemStatus.IN_PROGRESS)
SUBMIT_FOR_REVIEW = (ActionItemStatus.IN_PROGRESS, ActionItemStatus.IN_REVIEW)
APPROVE = (ActionItemStatus.IN_REVIEW, ActionItemStatus.DONE)
SEND_BACK = (ActionItemStatus.IN_REVIEW, ActionItemStatus.IN_PROGRESS)

Transition = tuple[ActionItemStatus, ActionItemStatus]


def check_transition(transition: Transition, *, is_acknowledged: bool, has_comment: bool) -> None:
    from_status, to_status = transition
    if transition not in (START_WORK, SUBMIT_FOR_REVIEW, APPROVE, SEND_BACK):
        raise ConflictError(
            ErrorCode.INVALID_TRANSITION,
            f"toStatus={to_status} is not allowed from status={from_status}",
        )
    if transition == START_WORK and not is_acknowledged:
        raise ConflictError(
            ErrorCode.NOT_ACKNOWLEDGED, f"toStatus={to_status} requires acknowledged=true"
        )
    if transition == SEND_BACK and not has_comment:
        raise ConflictError(
            ErrorCode.COMMENT_REQUIRED,
            f"toStatus={to_status} from status={from_status} requires a comment",
        )
