import random

import pytest

from teian.sync.positions import POSITION_GAP, spread_positions
from tests.bulk_factories import insert_action_items
from tests.factories import create_action_item, move_action_item, read_json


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


def test_60_drops_at_one_index_reach_an_incremental_client_in_exact_order(client, session):
    expected_order = insert_action_items(session, client.user, 62)
    page = read_json(client.get("/action-items"))
    positions = {item["id"]: item["position"] for item in page["items"]}

    for _ in range(60):
        item_id = expected_order.pop()
        reorder_card(client, item_id, before_id=expected_order[1])
        expected_order.insert(1, item_id)
        page = read_json(client.get("/action-items", params={"sinceRevision": page["revision"]}))
        positions |= {item["id"]: item["position"] for item in page["items"]}

    assert sorted(positions, key=positions.get) == expected_order


def count_renumbered_rows(list_length, insert_count, choose_index):
    positions = [index * POSITION_GAP for index in range(list_length)]
    renumbered_count = 0
    for insert_index in range(insert_count):
        index = choose_index(insert_index)
        lower_bound, upper_bound = positions[index - 1 : index + 1]
        if upper_bound - lower_bound > 1:
            new_positions = [(lower_bound + upper_bound) // 2]
        else:
            new_positions = spread_positions(lower_bound, positions[index:])
        positions[index : index + len(new_positions) - 1] = new_positions
        renumbered_count += len(new_positions) - 1
    assert positions == sorted(set(positions))
    return renumbered_count


@pytest.mark.parametrize(
    "choose_index",
    [lambda _: 1, lambda count: 1 + count, lambda count: random.Random(count).randint(1, 3)],
    ids=["at one index", "before one card", "near the top"],
)
def test_renumbered_row_count_does_not_depend_on_the_list_length(choose_index):
    counts = [count_renumbered_rows(length, 2000, choose_index) for length in (50, 5000)]

    assert counts[0] == counts[1] > 0
