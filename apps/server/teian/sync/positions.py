"""Sparse positions, for the ideas of a report and the cards of a column."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, tuple_, update

from teian.action_items.models import ActionItem
from teian.reports.models import Idea
from teian.sync.models import SyncedEntity
from teian.sync.writes import Write

# Leaves room for two million appends to one list within JavaScript's safe integers.
POSITION_GAP = 2**32
MIN_GAP_PER_ROW = 256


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


def mirror_positions(positions: Sequence[int]) -> list[int]:
    return [-position for position in reversed(positions)]


def insert_position(positions: Sequence[int], index: int) -> list[int]:
    """Return `positions` with a new one at `index`, renumbering the side that has fewer changes.

    Repeated drops use up the gaps on one side only, so the other side nearly always has room.
    """
    preceding, following = positions[:index], positions[index:]
    forward = spread_positions(preceding[-1], following)
    backward = mirror_positions(spread_positions(-following[0], mirror_positions(preceding)))
    if len(forward) <= len(backward):
        return [*preceding, *forward, *following[len(forward) - 1 :]]
    return [*preceding[: index + 1 - len(backward)], *backward, *following]


class OrderedList:
    """The rows of `model` that match `condition`, in (position, id) order."""

    def __init__(
        self, model: type[Idea] | type[ActionItem], condition: ColumnElement[bool]
    ) -> None:
        self.model = model
        is_other_row = condition & (model.id != bindparam("row_id"))
        other_rows = select(model.position, model.id).where(is_other_row)
        next_row = other_rows.where(model.id == bindparam("before_id")).subquery()
        precedes_next_row = tuple_(model.position, model.id) < tuple_(*next_row.c)
        # Built once, because building a statement takes longer than running it.
        self.select_all = other_rows.order_by(model.position, model.id)
        self.select_last = select(func.max(model.position)).where(is_other_row)
        self.select_bounds = select(
            self.select_last.where(precedes_next_row).scalar_subquery(), next_row.c.position
        )

    def allocate_position(
        self, write: Write, row_id: UUID, before_id: UUID | None, **condition_parameters: object
    ) -> int:
        """Return a position for `row_id` just before `before_id`, or last if there is none."""
        session = write.session
        parameters = {"row_id": row_id, "before_id": before_id, **condition_parameters}
        bounds = session.execute(self.select_bounds, parameters).first() if before_id else None
        if bounds is None:
            return (session.scalar(self.select_last, parameters) or 0) + POSITION_GAP

        lower_bound: int | None = bounds[0]
        upper_bound: int = bounds[1]
        if lower_bound is None:
            return upper_bound - POSITION_GAP
        if upper_bound - lower_bound > 1:
            return (lower_bound + upper_bound) // 2
        return self.renumber_rows(write, parameters)

    def renumber_rows(self, write: Write, parameters: Mapping[str, object]) -> int:
        """Open a gap before the row `before_id`, and return the position that is now free."""
        rows = write.session.execute(self.select_all, parameters).all()
        index = [row.id for row in rows].index(parameters["before_id"])
        positions = insert_position([row.position for row in rows], index)
        free_position = positions.pop(index)
        revision = {"revision": write.revision} if issubclass(self.model, SyncedEntity) else {}
        changes = [
            {"id": row.id, "position": position, **revision}
            for row, position in zip(rows, positions, strict=True)
            if position != row.position
        ]
        write.session.execute(update(self.model), changes)
        return free_position
