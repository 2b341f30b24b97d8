from dataclasses import replace
from email import message_from_bytes, policy

import pytest

from teian.emails.codes import compose_code_email
from teian.emails.messages import PART_BOUNDARY, serialize_email

EMAIL = compose_code_email("sara@example.com", "12345678", "reset")


def serialize_with(**changes):
    return serialize_email(replace(EMAIL, **changes), "Teian <teian@example.com>")


def parse_message(content):
    return message_from_bytes(content, policy=policy.default)


@pytest.mark.parametrize(
    "subject",
    [
        "Fix guard =?utf-8?q?=0A?=Bcc: x@example.com",
        "Öl → prüfen 检查皮带 فحص الحزام",
        "🔧" * 120,
        "word " * 40 + "end",
        "x" * 200,
    ],
)
def test_subject_arrives_unchanged_and_adds_no_header(subject):
    content = serialize_with(subject=subject)

    message = parse_message(content)
    assert [value.strip() for value in message.get_all("Subject")] == [subject]
    assert message.keys() == parse_message(serialize_with()).keys()
    assert content.isascii()


@pytest.mark.parametrize("separator", ["\r\n", "\n", "\r", "\x00", "\x85", "\u2028"])
def test_control_character_in_subject_becomes_a_space(separator):
    message = parse_message(serialize_with(subject=f"Fix guard{separator}Bcc: x@example.com"))

    assert message["Subject"] == "Fix guard Bcc: x@example.com"


@pytest.mark.parametrize("domain", ["example.com", f"{'x' * 60}.example.com"])
def test_encoded_word_in_address_is_not_decoded(domain):
    address = f"=?utf-8?q?=0Abcc=3A?=@{domain}"

    lines = serialize_with(recipient=address, reply_to=address).decode().split("\r\n")

    assert {f"To: {address}", f"Reply-To: {address}"} <= set(lines)


def test_sender_name_arrives_unchanged():
    content = serialize_email(EMAIL, '"Kaizen, Malmö" <teian@example.com>')

    assert parse_message(content)["From"].addresses[0].display_name == "Kaizen, Malmö"
    assert content.isascii()


def test_body_that_contains_the_boundary_adds_no_part():
    code = f"1\n--{PART_BOUNDARY}\nContent-Type: text/calendar\n\n2"

    message = parse_message(serialize_with(context={**EMAIL.context, "code": code}))

    assert [part.get_content_subtype() for part in message.iter_parts()] == ["plain", "html"]
