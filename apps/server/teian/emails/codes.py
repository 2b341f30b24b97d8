"""Verification and password reset codes, which are sent once and never stored in clear text."""

import logging

from teian.auth.models import CodePurpose
from teian.emails.messages import OutgoingEmail
from teian.emails.smtp import SEND_ERRORS, send_email
from teian.settings import Settings

logger = logging.getLogger(__name__)

SUBJECTS: dict[CodePurpose, str] = {
    CodePurpose.VERIFICATION: "Your Teian verification code",
    CodePurpose.RESET: "Your Teian password reset code",
}
WORDINGS: dict[CodePurpose, dict[str, str]] = {
    CodePurpose.VERIFICATION: {
        "headline": "Confirm your email address",
        "instruction": "Enter this code in Teian to see the action items assigned to you.",
        "footer": "If you didn't ask for this code, you can ignore this email.",
    },
    CodePurpose.RESET: {
        "headline": "Reset your password",
        "instruction": "Enter this code in Teian to choose a new password.",
        "footer": "If you didn't ask for this code, ignore this email. Your password is unchanged.",
    },
}


def compose_code_email(recipient: str, code: str, purpose: CodePurpose) -> OutgoingEmail:
    return OutgoingEmail(
        recipient=recipient,
        subject=SUBJECTS[purpose],
        template_name="code",
        context={"code": code, **WORDINGS[purpose]},
    )


def send_code_email(settings: Settings, recipient: str, code: str, purpose: CodePurpose) -> None:
    """Send `code` from a background task. After a failure the user requests another code."""
    try:
        send_email(settings, compose_code_email(recipient, code, purpose))
    except SEND_ERRORS as error:
        # The error's message can contain the recipient's address.
        logger.error("Code email failed: purpose=%s error=%s", purpose, type(error).__name__)
