"""One SMTP connection per message."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.utils import parseaddr
from functools import cache

from teian.emails.headers import encode_address
from teian.emails.messages import OutgoingEmail, serialize_email
from teian.settings import Settings

# smtplib and ssl raise subclasses of OSError; an address that cannot be encoded raises ValueError.
SEND_ERRORS = (OSError, ValueError)


@cache
def get_tls_context() -> ssl.SSLContext:
    """Loading the certificate authorities takes several times as long as sending a message."""
    return ssl.create_default_context()


def open_connection(settings: Settings) -> smtplib.SMTP:
    host, port, timeout = settings.smtp_host, settings.smtp_port, settings.smtp_timeout_seconds
    if settings.smtp_security == "tls":
        # smtplib verifies no certificate unless it is given a context.
        return smtplib.SMTP_SSL(host, port, timeout=timeout, context=get_tls_context())
    return smtplib.SMTP(host, port, timeout=timeout)


def send_email(settings: Settings, email: OutgoingEmail) -> None:
    """Block until the SMTP server has accepted `email`, or raise one of `SEND_ERRORS`."""
    content = serialize_email(email, settings.email_from)
    with closing(open_connection(settings)) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=get_tls_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.sendmail(
            parseaddr(settings.email_from)[1],
            [encode_address(email.recipient)],
            content,
            mail_options=[] if content.isascii() else ["SMTPUTF8"],
        )
        # The message is accepted by now: reporting a failed QUIT would send it twice.
        with suppress(OSError):
            connection.quit()
