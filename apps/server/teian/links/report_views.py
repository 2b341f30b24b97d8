"""A report's participants and ideas in the form that the templates display."""

import re
from collections import Counter
from dataclasses import dataclass
from uuid import UUID

from teian.reports.models import Report

LIGHT_TEXT_COLOR = "#FFFFFF"
DARK_TEXT_COLOR = "#0A0A0A"
# At this relative luminance both text colors have the same WCAG contrast ratio.
EQUAL_CONTRAST_LUMINANCE = 0.186


@dataclass(frozen=True)
class ParticipantView:
    id: UUID
    name: str
    initials: str
    color: str
    text_color: str
    css_class: str
    idea_count: int


@dataclass(frozen=True)
class IdeaView:
    text: str
    section_label: str | None
    participant: ParticipantView


def get_initials(name: str) -> str:
    letters = [word[0] for word in re.split(r"[\s._]+", name) if word]
    return "".join(letters[:1] + letters[1:][-1:]).upper()


def get_contrast_color(background_color: str) -> str:
    channels = [value / 255 for value in bytes.fromhex(background_color.removeprefix("#"))]
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in channels
    )
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return DARK_TEXT_COLOR if luminance > EQUAL_CONTRAST_LUMINANCE else LIGHT_TEXT_COLOR


def build_participant_views(report: Report) -> list[ParticipantView]:
    idea_counts = Counter(idea.participant_id for idea in report.ideas)
    return [
        ParticipantView(
            id=participant.id,
            name=participant.name,
            initials=get_initials(participant.name),
            color=participant.color,
            text_color=get_contrast_color(participant.color),
            css_class=f"participant-{index}",
            idea_count=idea_counts[participant.id],
        )
        for index, participant in enumerate(report.participants)
    ]


def build_idea_views(report: Report, participants: list[ParticipantView]) -> list[IdeaView]:
    """Return the ideas of `participants`, in the report's order."""
    participants_by_id = {participant.id: participant for participant in participants}
    return [
        IdeaView(idea.text, idea.section_label, participants_by_id[idea.participant_id])
        for idea in report.ideas
        if idea.participant_id in participants_by_id
    ]


def group_ideas_by_section(
    sections: list[str], ideas: list[IdeaView]
) -> list[tuple[str, list[IdeaView]]]:
    """Return the heading and ideas of each non-empty section, then the ideas without one."""
    groups = [
        (label, section_ideas)
        for label in [*sections, None]
        if (section_ideas := [idea for idea in ideas if idea.section_label == label])
    ]
    default_heading = "Other ideas" if len(groups) > 1 else "Ideas"
    return [(label or default_heading, section_ideas) for label, section_ideas in groups]
