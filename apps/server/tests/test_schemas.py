import pytest

from teian.schemas import normalize_multiline_text, normalize_single_line_text
from tests.shared_cases import load_cases

pytestmark = pytest.mark.parametrize(
    "case", load_cases("text-normalization.json"), ids=lambda case: case["name"]
)


def test_multiline_text_is_normalized_like_in_the_app(case):
    assert normalize_multiline_text(case["input"]) == case["expectedText"]


def test_single_line_text_is_normalized_like_in_the_app(case):
    assert normalize_single_line_text(case["input"]) == case["expectedLine"]
