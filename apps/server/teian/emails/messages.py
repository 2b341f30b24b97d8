"""Rendering of emails and their serialization as MIME messages."""

import quopri
from dataclasses import dataclass, field
from email.mime.multipart import MIMEMultipart
from email.mime.nonmultipart import MIMENonMultipart
from email.policy import SMTPUTF8
from email.utils import formataddr, formatdate, parseaddr
from uuid import UUID, uuid4

from teian.emails.headers import encode_address, encode_subject
from teian.templating import create_template_environment

TEMPLATES = create_template_environment("teian.emails")
# Quoted-printable text never contains "=_", so no body can end its own part (RFC 2045).
PART_BOUNDARY = "=_teian"
VERBATIM_HEADER_POLICY = SMTPUTF8.clone(refold_source="none")


@dataclass(frozen=True)
class OutgoingEmail:
    recipient: str
    subject: str
    template_name: str
    context: dict[str, object]
    reply_to: str | None = None
    message_id: UUID = field(default_factory=uuid4)


def build_body_part(email: OutgoingEmail, extension: str, subtype: str) -> MIMENonMultipart:
    template = TEMPLATES.get_template(f"{email.template_name}.{extension}")
    body = template.render(subject=email.subject, **email.context)
    part = MIMENonMultipart("text", subtype, charset="utf-8")
    # 7-bit bodies pass through every server; only a non-ASCII mailbox name then needs SMTPUTF8.
    part["Content-Transfer-Encoding"] = "quoted-printable"
    part.set_payload(quopri.encodestring(body.encode()).decode())
    return part


def serialize_email(email: OutgoingEmail, sender: str) -> bytes:
    """Build a multipart text and HTML message whose `From` header is `sender`.

    `EmailMessage` would parse each header. That is slow, and it decodes RFC 2047 encoded words, so
    a title or an address that contains `=?utf-8?q?=0A?=` would start a new header.
    """
    sender_name, sender_address = parseaddr(sender)
    message = MIMEMultipart("alternative", PART_BOUNDARY)
    message["From"] = formataddr((sender_name, sender_address))
    message["To"] = encode_address(email.recipient)
    if email.reply_to:
        message["Reply-To"] = encode_address(email.reply_to)
    message["Subject"] = encode_subject(email.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = f"<{email.message_id.hex}@{sender_address.rpartition('@')[2]}>"
    # RFC 3834: tells out-of-office responders not to answer.
    message["Auto-Submitted"] = "auto-generated"
    message.attach(build_body_part(email, "txt", "plain"))
    message.attach(build_body_part(email, "html", "html"))
    return message.as_string(policy=VERBATIM_HEADER_POLICY).encode()
