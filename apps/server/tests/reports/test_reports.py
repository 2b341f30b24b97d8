import pytest

from teian.reports import schemas
from tests.factories import (
    add_idea,
    add_participant,
    build_report_body,
    create_action_item,
    create_complete_report,
    create_report,
    format_time,
    get_action_item,
    get_report,
    read_error,
    read_json,
)


def patch_report(client, report, **fields):
    return client.patch(f"/reports/{report['id']}", json=fields)


def test_created_report_is_a_draft_with_the_given_fields(client):
    body = build_report_body(problem="Why?", facilitatorName="Dana", sections=["People"])

    response = client.post("/reports", json=body)

    assert response.status_code == 201
    assert response.json().items() >= {**body, "status": "draft", "ideas": []}.items()


def test_report_json_has_exactly_the_fields_of_its_schema(client):
    report = create_complete_report(client)

    schemas.Report.model_validate(report, extra="forbid", by_name=False)
    assert len(report["participants"]) == len(report["ideas"]) == 1


def test_title_length_counts_code_points_after_trimming(client):
    assert create_report(client, title=f" {'🔧' * 120} ")["title"] == "🔧" * 120


def test_text_is_stored_literally(client):
    problem = 'Öl → prüfen\n检查皮带 فحص الحزام <b>"2"</b> \\ \'; %s'

    assert create_report(client, problem=problem)["problem"] == problem


@pytest.mark.parametrize(
    "fields",
    [
        {"title": "x" * 121},
        {"title": "   "},
        {"problem": "x" * 1001},
        {"sessionDate": "2027-02-30"},
        {"sessionDate": "0001-01-01"},
        {"sections": list("abcdefg")},
        {"sections": [""]},
        {"updatedAt": "2027-03-01T09:00:00"},
    ],
)
def test_create_refuses_an_invalid_field(client, fields):
    response = client.post("/reports", json=build_report_body(**fields))

    assert read_error(response) == (422, "validation_failed")


def test_duplicate_section_labels_are_removed(client):
    assert create_report(client, sections=["A", "B", " A"])["sections"] == ["A", "B"]


def test_patch_changes_only_the_given_fields(client):
    report = create_report(client, problem="Why?", sections=["People"])

    updated = read_json(patch_report(client, report, problem=""))

    assert (updated["title"], updated["problem"]) == (report["title"], "")
    assert updated["sections"] == ["People"]


@pytest.mark.parametrize(
    ("sections", "renames", "expected_labels"),
    [
        (["Team", "B"], [("A", "Team")], ["Team", "B", None]),
        (["B", "A"], [("A", "B"), ("B", "A")], ["B", "A", None]),
        (["B"], [], [None, "B", None]),
        (["B"], [("A", "Unknown")], [None, "B", None]),
        ([], [], [None, None, None]),
    ],
    ids=["rename", "swap", "remove", "rename to an unknown label", "remove all"],
)
def test_ideas_follow_their_section(client, sections, renames, expected_labels):
    report = create_report(client, sections=["A", "B"])
    participant = add_participant(client, report)
    for label in ["A", "B", None]:
        add_idea(client, participant, sectionLabel=label)
    section_renames = [{"from": old_label, "to": new_label} for old_label, new_label in renames]

    response = patch_report(client, report, sections=sections, sectionRenames=section_renames)

    assert [idea["sectionLabel"] for idea in response.json()["ideas"]] == expected_labels


def test_complete_requires_an_idea(client):
    report = create_report(client)

    response = client.post(f"/reports/{report['id']}/complete")

    assert read_error(response) == (409, "report_needs_idea")


def test_complete_report_stays_editable(client):
    report = create_complete_report(client)

    updated = read_json(patch_report(client, report, title="Renamed"))

    assert (updated["status"], updated["title"]) == ("complete", "Renamed")


def test_delete_unlinks_action_items_without_changing_their_updated_at(client):
    report = create_report(client)
    item = create_action_item(client, reportId=report["id"], updatedAt=format_time(hours=-1))

    read_json(client.delete(f"/reports/{report['id']}"))

    unlinked = get_action_item(client, item)
    assert (unlinked["reportId"], unlinked["updatedAt"]) == (None, item["updatedAt"])
    assert unlinked["revision"] > item["revision"]


def test_repeated_delete_changes_nothing(client):
    path = f"/reports/{create_report(client)['id']}"
    deleted = read_json(client.delete(path))

    assert read_json(client.delete(path)) == deleted


def test_patch_of_a_deleted_report_returns_404(client):
    report = create_report(client)
    read_json(client.delete(f"/reports/{report['id']}"))

    assert read_error(patch_report(client, report, title="Renamed")) == (404, "not_found")


def test_restore_returns_the_report_with_its_ideas(client):
    report = create_complete_report(client)
    read_json(client.delete(f"/reports/{report['id']}"))

    read_json(client.post(f"/reports/{report['id']}/restore"))

    restored = get_report(client, report)
    assert (restored["deletedAt"], restored["ideas"]) == (None, report["ideas"])
