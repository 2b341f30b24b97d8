"""Rendering of emails and their serialization as MIME messages."""

from dataclasses import dataclass, field
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, parseaddr
from uuid import UUID, uuid4

from teian.emails.headers import build_address_header, build_subject_header
from teian.templating import create_template_environment

TEMPLATES = create_template_environment("teian.emails")
# 7-bit bodies pass through every server; only a non-ASCII mailbox name then needs SMTPUTF8.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit")


@dataclass(frozen=True)
class OutgoingEmail:
    recipient: str
    subject: str
    template_name: str
    context: dict[str, object]
    reply_to: str | None = None
    message_id: UUID = field(default_factory=uuid4)


def render_body(email: OutgoingEmail, extension: str) -> str:
    template = TEMPLATES.get_template(f"{email.template_name}.{extension}")
    return template.render(subject=email.subject, **email.context)


def serialize_email(email: OutgoingEmail, sender: str) -> bytes:
    """Build a multipart text and HTML message whose `From` header is `sender`."""
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage(MESSAGE_POLICY)
    message["From"] = sender
    message["To"] = build_address_header("To", email.recipient)
    if email.reply_to:
        message["Reply-To"] = build_address_header("Reply-To", email.reply_to)
    message["Subject"] = build_subject_header(email.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = f"<{email.message_id.hex}@{sender_domain}>"
    # RFC 3834: tells out-of-office responders not to answer.
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_body(email, "txt"))
    message.add_alternative(render_body(email, "html"), subtype="html")
    return message.as_string().encode()
