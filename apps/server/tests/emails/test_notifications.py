from datetime import UTC, datetime

from tests.factories import create_action_item, move_action_item, read_json

SARA = [{"email": "sara@example.com", "name": "Sara Novak"}]


def test_assigned_email_says_who_wants_what_by_when(client, deliver_due_emails):
    create_action_item(client, description="Use the M6 bolts", dueDate="2027-03-01")

    [email] = deliver_due_emails()

    assert email.message["Subject"] == "Dana Whitfield assigned you: Fix the guard"
    assert email.message["Reply-To"] == "owner@example.com"
    for body in (email.text, email.html):
        assert "Use the M6 bolts" in body
        assert "Monday 1 March 2027" in body
        assert email.link_url in body


def test_due_date_does_not_depend_on_a_time_zone(create_client, deliver_due_emails, time_machine):
    # 00:30 on 1 March in Asia/Kolkata, which is still February in UTC and in Los Angeles.
    time_machine.move_to(datetime(2027, 2, 28, 19, tzinfo=UTC))
    client = create_client()
    read_json(client.patch("/account", json={"timeZone": "America/Los_Angeles"}))
    create_action_item(client, dueDate="2027-03-01")

    [email] = deliver_due_emails()

    assert "Due Monday 1 March 2027" in email.text


def test_sent_back_email_quotes_the_comment(client, deliver_due_emails):
    item = create_action_item(client, status="in_review")
    deliver_due_emails()
    move_action_item(client, item, "in_progress", comment="Bin 14 needs a label")

    [email] = deliver_due_emails()

    assert email.message["Subject"] == "Dana Whitfield sent back: Fix the guard"
    assert "Bin 14 needs a label" in email.text
    assert "Bin 14 needs a label" in email.html


def test_work_finished_email_goes_to_the_owner_without_the_link(
    client, create_client, deliver_due_emails
):
    item = create_action_item(client, assignees=SARA)
    deliver_due_emails()
    read_json(create_client("sara@example.com").post(f"/action-items/{item['id']}/work-finished"))

    [email] = deliver_due_emails()

    assert email.recipients == ["owner@example.com"]
    assert email.message["Subject"] == "Sara Novak finished: Fix the guard"
    assert email.message["Reply-To"] == "sara@example.com"
    assert "/links/" not in email.text + email.html


def test_user_text_is_escaped_in_html_and_literal_in_text(client, deliver_due_emails):
    text = "gap <b>2</b> & 5"
    create_action_item(client, title=text, description=f"{text}\n.\n{text}")

    [email] = deliver_due_emails()

    assert "<b>" not in email.html
    assert "gap &lt;b&gt;2&lt;/b&gt; &amp; 5<br>.<br>gap" in email.html
    assert email.text.splitlines().count(text) == 3


def test_encoded_line_break_in_the_title_adds_no_header(client, deliver_due_emails):
    title = "Fix guard =?utf-8?q?=0A?=Bcc: x@example.com"
    create_action_item(client, title=title)

    [email] = deliver_due_emails()

    assert email.message.get_all("Subject") == [f"Dana Whitfield assigned you: {title}"]
    assert email.message.get_all("To") == email.recipients == ["assignee@example.com"]
    assert "Bcc" not in email.message
