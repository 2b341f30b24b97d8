import pytest

from tests.factories import (
    create_action_item,
    create_report,
    generate_id,
    get_action_item,
    move_action_item,
    read_json,
)

ASSIGNEES = [{"email": "sara@example.com", "name": "Sara"}, {"email": "jo@example.com"}]


@pytest.fixture
def item(client):
    report = create_report(client, title="Confidential report")
    return create_action_item(client, assignees=ASSIGNEES, reportId=report["id"])


@pytest.fixture
def link_url(item, deliver_due_emails):
    emails = {email.recipients[0]: email for email in deliver_due_emails()}
    return emails["sara@example.com"].link_url


def test_page_shows_the_item_and_its_comments_as_text(client, anonymous_client, item, link_url):
    comment = {"id": generate_id(), "text": "gap <b>2</b>"}
    read_json(client.post(f"/action-items/{item['id']}/comments", json=comment))

    html = anonymous_client.get(link_url).text

    assert "Fix the guard" in html
    assert "gap &lt;b&gt;2&lt;/b&gt;" in html


def test_page_shows_neither_addresses_nor_the_report(anonymous_client, link_url):
    html = anonymous_client.get(link_url).text

    assert "@" not in html
    assert "Confidential report" not in html


def test_head_and_get_change_nothing(client, anonymous_client, item, link_url):
    expected_item = get_action_item(client, item)

    for method in ("HEAD", "GET"):
        assert anonymous_client.request(method, f"{link_url}?answer=receipt").status_code == 200

    assert get_action_item(client, item) == expected_item


@pytest.mark.parametrize(
    ("answer", "field_name"),
    [("receipt", "receiptConfirmedAt"), ("work_finished", "workFinishedAt")],
)
def test_only_the_first_post_changes_state_and_the_card_stays(
    client, anonymous_client, item, link_url, answer, field_name
):
    anonymous_client.post(link_url, data={"answer": answer})
    answered_item = get_action_item(client, item)
    response = anonymous_client.post(link_url, data={"answer": answer})

    assert response.status_code == 200
    assert get_action_item(client, item) == answered_item
    assert [bool(row[field_name]) for row in answered_item["assignments"]] == [True, False]
    for unchanged_field in ("status", "acknowledged", "updatedAt"):
        assert answered_item[unchanged_field] == item[unchanged_field]


def test_receipt_reaches_the_next_pull(client, anonymous_client, link_url):
    revision = read_json(client.get("/action-items"))["revision"]

    anonymous_client.post(link_url, data={"answer": "receipt"})

    assert len(read_json(client.get(f"/action-items?sinceRevision={revision}"))["items"]) == 1


def test_work_finished_emails_the_owner_once(anonymous_client, link_url, deliver_due_emails):
    for _ in range(2):
        anonymous_client.post(link_url, data={"answer": "work_finished"})

    assert [email.recipients for email in deliver_due_emails()] == [["owner@example.com"]]


def test_sent_back_item_can_be_finished_again(client, anonymous_client, deliver_due_emails):
    item = create_action_item(client, status="in_review")
    link_url = deliver_due_emails()[0].link_url
    anonymous_client.post(link_url, data={"answer": "work_finished"})
    move_action_item(client, item, "in_progress", comment="Bin 14 needs a label")

    html = anonymous_client.get(link_url).text

    assert "Sent back to you" in html
    assert 'value="work_finished"' in html


def test_done_item_offers_no_button(client, anonymous_client, deliver_due_emails):
    create_action_item(client, status="done")

    html = anonymous_client.get(deliver_due_emails()[0].link_url).text

    assert "All done" in html
    assert "<button" not in html


def test_link_ends_when_the_assignee_is_removed(client, anonymous_client, item, link_url):
    read_json(client.patch(f"/action-items/{item['id']}", json={"assignees": ASSIGNEES[1:]}))

    assert anonymous_client.get(link_url).status_code == 404


def test_link_ends_when_the_item_is_deleted(client, anonymous_client, item, link_url):
    read_json(client.delete(f"/action-items/{item['id']}"))

    assert anonymous_client.get(link_url).status_code == 404
    assert anonymous_client.post(link_url, data={"answer": "receipt"}).status_code == 404


def test_unknown_answer_gets_an_html_error(anonymous_client, link_url):
    response = anonymous_client.post(link_url, data={"answer": "acknowledge"})

    assert response.status_code == 422
    assert response.headers["Content-Type"].startswith("text/html")
