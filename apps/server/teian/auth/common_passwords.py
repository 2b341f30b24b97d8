"""Detection of the passwords that an online guessing attack tries first."""

import re
from importlib.resources import files

COMMON_STEMS = frozenset(
    files("teian.auth").joinpath("common_passwords.txt").read_text(encoding="utf-8").split()
)
KEY_SEQUENCES = (
    "01234567890123456789",
    "12345678910",
    "abcdefghijklmnopqrstuvwxyz",
    "qwertyuiopasdfghjklzxcvbnm",
    "qwertzuiopasdfghjklyxcvbnm",
    "azertyuiopqsdfghjklmwxcvbn",
)
# Matches what users append to satisfy a policy, as in "Summer2026!".
SUFFIX_PATTERN = re.compile(r"[0-9]{0,6}[!?.@#$*]{0,3}")
REPETITION_PATTERN = re.compile(r"(.{1,4})\1+", re.DOTALL)


def is_common_password(password: str) -> bool:
    """Return whether `password` is a common stem plus a suffix, a key sequence or a repetition."""
    candidate = password.casefold()
    return (
        has_common_stem(candidate)
        or any(candidate in sequence or candidate in sequence[::-1] for sequence in KEY_SEQUENCES)
        or REPETITION_PATTERN.fullmatch(candidate) is not None
    )


def has_common_stem(candidate: str) -> bool:
    return any(
        candidate.startswith(stem) and SUFFIX_PATTERN.fullmatch(candidate, len(stem))
        for stem in COMMON_STEMS
    )
