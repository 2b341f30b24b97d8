import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[3] / "test-cases"


def load_cases(file_name):
    """Read a table of cases that the app's tests read too."""
    return json.loads((CASES_DIRECTORY / file_name).read_text(encoding="utf-8"))["cases"]
