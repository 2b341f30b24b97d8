import smtplib
import ssl

import pytest
from pydantic import SecretStr

from teian.emails.codes import compose_code_email, send_code_email
from teian.emails.smtp import get_tls_context, send_email
from tests.emails.certificates import create_tls_context

EMAIL = compose_code_email("sara@example.com", "12345678", "reset")


@pytest.fixture
def certificate_path(tmp_path, monkeypatch):
    """The only certificate authority that the client trusts."""
    path = tmp_path / "trusted.pem"
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    get_tls_context.cache_clear()
    return path


@pytest.fixture(params=["starttls", "tls"])
def tls_settings(request, settings, smtp_server, certificate_path):
    smtp_server.tls_context = create_tls_context(certificate_path)
    smtp_server.is_implicit_tls = request.param == "tls"
    smtp_server.credentials = ("mailer", "correct")
    return settings.model_copy(
        update={
            "smtp_security": request.param,
            "smtp_username": "mailer",
            "smtp_password": SecretStr("correct"),
        }
    )


def test_email_is_sent_encrypted_after_login(tls_settings, smtp_server):
    send_email(tls_settings, EMAIL)

    [received] = smtp_server.emails
    assert (received.is_encrypted, received.username) == (True, "mailer")


def test_wrong_password_raises(tls_settings, smtp_server):
    smtp_server.credentials = ("mailer", "different")

    with pytest.raises(smtplib.SMTPAuthenticationError):
        send_email(tls_settings, EMAIL)


def test_untrusted_certificate_raises(tls_settings, smtp_server, tmp_path):
    smtp_server.tls_context = create_tls_context(tmp_path / "untrusted.pem")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_email(tls_settings, EMAIL)


def test_certificate_for_another_host_raises(tls_settings, smtp_server, certificate_path):
    smtp_server.tls_context = create_tls_context(certificate_path, address="127.0.0.2")

    with pytest.raises(ssl.SSLCertVerificationError, match="mismatch"):
        send_email(tls_settings, EMAIL)


def test_starttls_does_not_fall_back_to_clear_text(settings, smtp_server):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_email(settings.model_copy(update={"smtp_security": "starttls"}), EMAIL)

    assert smtp_server.emails == []


def test_unresponsive_server_times_out(settings, smtp_server):
    smtp_server.hanging_connection_count = 1

    with pytest.raises(smtplib.SMTPServerDisconnected, match="timed out"):
        send_email(settings.model_copy(update={"smtp_timeout_seconds": 0.1}), EMAIL)


def test_failed_quit_after_acceptance_does_not_raise(settings, smtp_server):
    smtp_server.quit_reply = "421 shutting down"

    send_email(settings, EMAIL)

    assert len(smtp_server.emails) == 1


@pytest.mark.parametrize(
    ("recipient", "expected_recipient"),
    [
        ("jo@prüfung.example.com", "jo@xn--prfung-4ya.example.com"),
        ("jörg@example.com", "jörg@example.com"),
    ],
)
def test_international_address_is_delivered(settings, smtp_server, recipient, expected_recipient):
    send_email(settings, compose_code_email(recipient, "12345678", "reset"))

    assert smtp_server.emails[0].recipients == [expected_recipient]


@pytest.mark.parametrize(
    ("purpose", "expected_subject"),
    [("verification", "Your Teian verification code"), ("reset", "Your Teian password reset code")],
)
def test_code_email_contains_the_code(settings, smtp_server, purpose, expected_subject):
    send_code_email(settings, "sara@example.com", "12345678", purpose)

    [received] = smtp_server.emails
    assert received.message["Subject"] == expected_subject
    assert "12345678" in received.text.splitlines()
    assert "12345678" in received.html


def test_failed_code_email_logs_neither_code_nor_address(settings, smtp_server, caplog):
    smtp_server.is_rejecting = True

    send_code_email(settings, "sara@example.com", "12345678", "reset")

    assert caplog.messages == ["Code email failed: purpose=reset error=SMTPRecipientsRefused"]
