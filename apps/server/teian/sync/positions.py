"""Sparse positions, for the ideas of a report and the cards of a column."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_, update

from teian.action_items.models import ActionItem
from teian.reports.models import Idea
from teian.sync.models import SyncedEntity
from teian.sync.writes import Write

POSITION_GAP = 2**24
MIN_GAP_PER_ROW = 16


@dataclass(frozen=True)
class OrderedList:
    """The rows of `model` that match `condition`, in (position, id) order."""

    model: type[Idea] | type[ActionItem]
    condition: ColumnElement[bool]


def spread_positions(lower_bound: int, following_positions: Sequence[int]) -> list[int]:
    """Return the position of a new row after `lower_bound`, then those of the rows it displaces.

    The range grows until its gaps are proportional to its row count (Dietz and Sleator), so a
    long renumbering is rare, and no renumbering depends on the length of the list.
    """
    for row_count, upper_bound in enumerate(following_positions, start=1):
        gap = (upper_bound - lower_bound) // (row_count + 1)
        if gap >= MIN_GAP_PER_ROW * row_count:
            break
    else:
        row_count, gap = len(following_positions) + 1, POSITION_GAP
    return [lower_bound + gap * step for step in range(1, row_count + 1)]


def renumber_following_rows(
    write: Write, rows: OrderedList, lower_bound: int, first_row: tuple[int, UUID]
) -> int:
    """Make room between `lower_bound` and `first_row`; return the position that is now free."""
    model = rows.model
    following_rows = write.session.execute(
        select(model.id, model.position)
        .where(rows.condition, tuple_(model.position, model.id) >= first_row)
        .order_by(model.position, model.id)
    ).all()
    free_position, *positions = spread_positions(
        lower_bound, [row.position for row in following_rows]
    )
    revision = {"revision": write.revision} if issubclass(model, SyncedEntity) else {}
    write.session.execute(
        update(model),
        [
            {"id": row.id, "position": position, **revision}
            for row, position in zip(following_rows, positions, strict=False)
        ],
    )
    return free_position


def allocate_position(write: Write, rows: OrderedList, before_id: UUID | None) -> int:
    """Return a position just before `before_id`, or at the end if `rows` has no such row.

    `rows` must exclude the row that is being positioned.
    """
    model, session = rows.model, write.session
    positions = select(model.position).where(rows.condition)
    upper_bound = session.scalar(positions.where(model.id == before_id)) if before_id else None
    if before_id is None or upper_bound is None:
        last_position = session.scalar(positions.order_by(model.position.desc()).limit(1))
        return (last_position or 0) + POSITION_GAP

    next_row = (upper_bound, before_id)
    lower_bound = session.scalar(
        positions.where(tuple_(model.position, model.id) < next_row)
        .order_by(model.position.desc())
        .limit(1)
    )
    if lower_bound is None:
        return upper_bound - POSITION_GAP
    if upper_bound - lower_bound > 1:
        return (lower_bound + upper_bound) // 2
    return renumber_following_rows(write, rows, lower_bound, next_row)
