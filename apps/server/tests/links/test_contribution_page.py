from datetime import timedelta

import pytest

from tests.concurrency import run_concurrently
from tests.factories import (
    BLUE,
    add_idea,
    add_participant,
    create_complete_report,
    create_report,
    generate_id,
    get_report,
    read_error,
    read_json,
)


@pytest.fixture
def report(client):
    return create_report(client, problem="Why scrap?", sections=["Tools"])


@pytest.fixture
def participant(client, report):
    return add_participant(client, report)


@pytest.fixture
def link_url(client, report):
    return open_link(client, report)


@pytest.fixture
def submit_idea(anonymous_client, link_url, participant):
    def submit_form(text, **fields):
        form = {"form_id": generate_id(), "participant_id": participant["id"], "text": text}
        return anonymous_client.post(link_url, data={**form, **fields})

    return submit_form


def open_link(client, report):
    body = read_json(client.put(f"/reports/{report['id']}/contribution-link"))
    return body["contributionLink"]["url"]


def list_idea_texts(client, report):
    return [idea["text"] for idea in get_report(client, report)["ideas"]]


def test_page_shows_the_problem_the_rule_and_the_names(anonymous_client, link_url, participant):
    html = anonymous_client.get(link_url).text

    for expected_text in ("Why scrap?", "No idea is criticized", participant["name"]):
        assert expected_text in html


def test_idea_reaches_the_next_pull_under_its_participant(client, participant, submit_idea):
    revision = read_json(client.get("/reports"))["revision"]

    response = submit_idea("\u00a0Add a jig\r\non line 3 ", section_label="Tools")

    [idea] = read_json(client.get(f"/reports?sinceRevision={revision}"))["items"][0]["ideas"]
    assert (idea["text"], idea["sectionLabel"]) == ("Add a jig\non line 3", "Tools")
    assert idea["participantId"] == participant["id"]
    assert "Idea added" in response.text


def test_form_keeps_the_section_for_the_next_idea(submit_idea):
    assert '<option value="Tools" selected>' in submit_idea("Add a jig", section_label="Tools").text


def test_page_lists_only_the_ideas_of_the_chosen_participant(client, report, submit_idea):
    add_idea(client, add_participant(client, report, name="Ben", color=BLUE), text="From Ben")

    html = submit_idea("From <b>Aiko</b>").text

    assert "From &lt;b&gt;Aiko&lt;/b&gt;" in html
    assert "From Ben" not in html


def test_concurrent_double_submit_adds_one_idea(client, report, submit_idea):
    form_id = generate_id()

    responses = run_concurrently(lambda text: submit_idea(text, form_id=form_id), ["Add a jig"] * 2)

    assert [response.status_code for response in responses] == [200, 200]
    assert list_idea_texts(client, report) == ["Add a jig"]


def test_different_text_from_the_same_form_adds_an_idea(client, report, submit_idea):
    form_id = generate_id()

    submit_idea("First", form_id=form_id)
    submit_idea("Second", form_id=form_id)

    assert list_idea_texts(client, report) == ["First", "Second"]


def test_length_counts_code_points(client, report, submit_idea):
    submit_idea("🔧" * 500)

    assert list_idea_texts(client, report) == ["🔧" * 500]


@pytest.mark.parametrize(
    ("text", "expected_html"),
    [(" \u200b ", "Type your idea first."), ("x" * 501, f">{'x' * 501}</textarea>")],
)
def test_invalid_text_returns_the_form(client, report, submit_idea, text, expected_html):
    response = submit_idea(text)

    assert response.status_code == 422
    assert expected_html in response.text
    assert list_idea_texts(client, report) == []


def test_participant_of_another_report_is_refused_and_the_text_is_shown(client, submit_idea):
    other_participant = add_participant(client, create_report(client))

    response = submit_idea("Add a jig", participant_id=other_participant["id"])

    assert response.status_code == 422
    assert "Add a jig" in response.text


def test_full_report_returns_the_form_with_the_text(submit_idea, monkeypatch):
    monkeypatch.setattr("teian.reports.ideas.MAX_IDEAS", 1)
    submit_idea("First")

    html = submit_idea("Second").text

    assert "This report is full" in html
    assert ">Second</textarea>" in html


def test_closed_link_refuses_the_idea_and_shows_its_text(client, report, submit_idea):
    read_json(client.delete(f"/reports/{report['id']}/contribution-link"))

    response = submit_idea("Add a jig")

    assert response.status_code == 404
    assert "Add a jig" in response.text
    assert list_idea_texts(client, report) == []


def test_link_ends_when_the_report_is_completed(
    client, anonymous_client, report, participant, link_url
):
    add_idea(client, participant)

    read_json(client.post(f"/reports/{report['id']}/complete"))

    assert anonymous_client.get(link_url).status_code == 404


def test_link_ends_after_24_hours(anonymous_client, link_url, time_machine):
    time_machine.move_to(timedelta(hours=23, minutes=58))
    assert anonymous_client.get(link_url).status_code == 200

    time_machine.shift(timedelta(minutes=2))
    assert anonymous_client.get(link_url).status_code == 404


def test_put_keeps_an_open_link_and_replaces_an_expired_one(client, report, link_url, time_machine):
    assert open_link(client, report) == link_url

    time_machine.move_to(timedelta(hours=24))

    assert open_link(client, report) != link_url


def test_put_returns_409_for_a_complete_report(client):
    report = create_complete_report(client)

    response = client.put(f"/reports/{report['id']}/contribution-link")

    assert read_error(response) == (409, "report_complete")


def test_30_people_behind_one_address_are_not_limited(client, report, submit_idea):
    status_codes = {submit_idea(f"Idea {index}").status_code for index in range(60)}

    assert status_codes == {200}
    assert len(list_idea_texts(client, report)) == 60


def test_submission_above_the_limit_returns_429_and_shows_its_text(settings, submit_idea):
    settings.link_submission_limit = 1
    submit_idea("First")

    response = submit_idea("Second")

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 60
    assert "Second" in response.text


def test_removed_participant_is_told_why_the_idea_was_refused(client, participant, submit_idea):
    client.delete(f"/reports/{participant['reportId']}/participants/{participant['id']}")

    assert "That name is no longer on the list." in submit_idea("Add a jig").text


def test_link_ends_when_the_report_is_deleted(client, anonymous_client, report, link_url):
    read_json(client.delete(f"/reports/{report['id']}"))

    assert anonymous_client.get(link_url).status_code == 404
