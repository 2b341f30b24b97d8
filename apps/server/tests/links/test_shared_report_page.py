import re

import pytest

from teian.links.report_views import get_contrast_color, get_initials
from tests.factories import BLUE, RED, add_idea, add_participant, create_report, read_json


@pytest.fixture
def report(client):
    return create_report(client, problem="Why scrap?", sections=["Tools", "Unused", "People"])


def create_share_url(client, report):
    return read_json(client.put(f"/reports/{report['id']}/share-link"))["shareUrl"]


def test_new_report_has_no_links(report):
    assert (report["shareUrl"], report["contributionLink"]) == (None, None)


def test_page_lists_ideas_by_section_with_their_colors(client, anonymous_client, report):
    aiko = add_participant(client, report, name="Aiko", color=RED)
    ben = add_participant(client, report, name="Ben", color=BLUE)
    add_idea(client, aiko, text="Idea C")
    add_idea(client, ben, text="Idea B", sectionLabel="People")
    add_idea(client, aiko, text="Idea A", sectionLabel="Tools")

    html = anonymous_client.get(create_share_url(client, report)).text

    assert re.findall(r"Idea [ABC]|\w[\w ]* · \d+(?=</h2>)", html) == [
        "Tools · 1",
        "Idea A",
        "People · 1",
        "Idea B",
        "Other ideas · 1",
        "Idea C",
    ]
    assert re.findall(r"--participant: (#\w+)", html) == [RED, BLUE]


def test_page_is_read_only_and_shows_no_address(client, anonymous_client, report):
    add_idea(client, add_participant(client, report))

    html = anonymous_client.get(create_share_url(client, report)).text

    assert "Why scrap?" in html
    assert "@" not in html
    assert "<form" not in html


def test_user_text_is_escaped(client, anonymous_client):
    markup = "</title><b>"
    report = create_report(
        client, title=markup, problem=markup, facilitatorName=markup, sections=[markup]
    )
    add_idea(client, add_participant(client, report, name=markup), text=markup, sectionLabel=markup)

    html = anonymous_client.get(create_share_url(client, report)).text

    assert "&lt;/title&gt;&lt;b&gt;" in html
    assert "<b>" not in html


def test_repeated_put_keeps_the_link(client, report):
    assert create_share_url(client, report) == create_share_url(client, report)


def test_link_change_reaches_the_next_pull_without_changing_updated_at(client, report):
    share_url = create_share_url(client, report)

    [pulled] = read_json(client.get(f"/reports?sinceRevision={report['revision']}"))["items"]

    assert (pulled["shareUrl"], pulled["updatedAt"]) == (share_url, report["updatedAt"])


def test_revoked_link_stays_invalid_after_sharing_again(client, anonymous_client, report):
    revoked_url = create_share_url(client, report)
    read_json(client.delete(f"/reports/{report['id']}/share-link"))

    new_url = create_share_url(client, report)

    assert anonymous_client.get(revoked_url).status_code == 404
    assert anonymous_client.get(new_url).status_code == 200


def test_link_ends_when_the_report_is_deleted(client, anonymous_client, report):
    share_url = create_share_url(client, report)

    read_json(client.delete(f"/reports/{report['id']}"))

    assert anonymous_client.get(share_url).status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
@pytest.mark.parametrize("link_name", ["share-link", "contribution-link"])
def test_link_calls_return_404_for_another_owner(create_client, report, method, link_name):
    response = create_client().request(method, f"/reports/{report['id']}/{link_name}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("name", "expected_initials"), [("Maya de Ortiz", "MO"), ("jo", "J"), ("李 明", "李明")]
)
def test_initials_are_the_first_letters_of_the_outer_words(name, expected_initials):
    assert get_initials(name) == expected_initials


@pytest.mark.parametrize(("color", "expected_color"), [(RED, "#FFFFFF"), ("#F59E0B", "#0A0A0A")])
def test_initials_take_the_color_with_more_contrast(color, expected_color):
    assert get_contrast_color(color) == expected_color
