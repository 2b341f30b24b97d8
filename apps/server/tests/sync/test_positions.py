import random

import pytest

from teian.sync.positions import POSITION_GAP, insert_position
from tests.bulk_factories import insert_action_items
from tests.factories import create_action_item, move_action_item, read_json

DROP_COUNT = 2000


def list_column(client, status):
    items = read_json(client.get("/action-items"))["items"]
    column = sorted((item["position"], item["id"]) for item in items if item["status"] == status)
    return [item_id for _, item_id in column]


def reorder_card(client, item_id, before_id):
    return read_json(client.patch(f"/action-items/{item_id}", json={"beforeId": before_id}))


def test_reorder_passes_the_cards_that_a_filter_hides(client):
    a1, b1, a2, b2 = (create_action_item(client)["id"] for _ in range(4))

    reorder_card(client, a2, before_id=a1)

    assert list_column(client, "todo") == [a2, a1, b1, b2]


def test_reorder_writes_no_status_change(client):
    first_id, second_id = (create_action_item(client)["id"] for _ in range(2))

    assert reorder_card(client, second_id, before_id=first_id)["statusChanges"] == []


def test_move_inserts_the_card_before_before_id(client):
    first_id, second_id = (create_action_item(client, status="in_review")["id"] for _ in range(2))
    item = create_action_item(client, status="in_progress")

    move_action_item(client, item, "in_review", beforeId=second_id)

    assert list_column(client, "in_review") == [first_id, item["id"], second_id]


def test_move_appends_when_before_id_is_in_another_column(client):
    first_id = create_action_item(client, status="in_review")["id"]
    item = create_action_item(client, status="in_progress")

    move_action_item(client, item, "in_review", beforeId=create_action_item(client)["id"])

    assert list_column(client, "in_review") == [first_id, item["id"]]


@pytest.mark.parametrize("index", [1, 30])
def test_60_drops_at_one_index_reach_an_incremental_client_in_exact_order(client, session, index):
    expected_order = insert_action_items(session, client.user, 92)
    page = read_json(client.get("/action-items"))
    positions = {item["id"]: item["position"] for item in page["items"]}

    for _ in range(60):
        item_id = expected_order.pop()
        reorder_card(client, item_id, before_id=expected_order[index])
        expected_order.insert(index, item_id)
        page = read_json(client.get("/action-items", params={"sinceRevision": page["revision"]}))
        positions |= {item["id"]: item["position"] for item in page["items"]}

    assert sorted(positions, key=positions.get) == expected_order


def count_renumbered_rows(list_length, get_offset):
    """Insert DROP_COUNT rows, each `get_offset(drop_index)` rows after the middle of the list."""
    positions = [index * POSITION_GAP for index in range(list_length)]
    renumbered_count = 0
    for drop_index in range(DROP_COUNT):
        index = list_length // 2 + get_offset(drop_index)
        lower_bound, upper_bound = positions[index - 1 : index + 1]
        if upper_bound - lower_bound > 1:
            positions.insert(index, (lower_bound + upper_bound) // 2)
            continue
        new_positions = insert_position(positions, index)
        other_positions = new_positions[:index] + new_positions[index + 1 :]
        renumbered_count += sum(
            new != old for new, old in zip(other_positions, positions, strict=True)
        )
        positions = new_positions
    assert positions == sorted(set(positions))
    return renumbered_count


@pytest.mark.parametrize("list_length", [50, 5000])
@pytest.mark.parametrize(
    ("get_offset", "max_rows_per_drop"),
    [
        pytest.param(lambda _: 0, 0.1, id="at one index"),
        pytest.param(lambda drop_index: drop_index, 0.1, id="before one card"),
        pytest.param(lambda seed: random.Random(seed).randrange(3), 0.1, id="near one index"),
        pytest.param(lambda drop_index: drop_index // 2, 5, id="between the last two drops"),
    ],
)
def test_drops_renumber_a_bounded_row_count(list_length, get_offset, max_rows_per_drop):
    assert count_renumbered_rows(list_length, get_offset) <= max_rows_per_drop * DROP_COUNT


@pytest.mark.parametrize("positions", [[0, 1], [0, 1, 2, 3], [-9000, 0, 1, 2], [0, 1, 2, 9000]])
def test_insert_into_adjacent_positions_keeps_them_ascending(positions):
    for index in range(1, len(positions)):
        new_positions = insert_position(positions, index)

        assert len(new_positions) == len(positions) + 1
        assert new_positions == sorted(set(new_positions))
