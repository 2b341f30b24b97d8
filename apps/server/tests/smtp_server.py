"""An SMTP server on the loopback interface that records messages and fails on request."""

import email
import email.policy
import re
import socketserver
import ssl
import threading
from base64 import b64decode
from contextlib import contextmanager, suppress
from dataclasses import dataclass


@dataclass
class ReceivedEmail:
    recipients: list[str]
    content: bytes
    is_encrypted: bool
    username: str | None

    @property
    def message(self):
        return email.message_from_bytes(self.content, policy=email.policy.default)

    @property
    def text(self):
        return self.message.get_body(["plain"]).get_content()

    @property
    def link_url(self):
        return re.search(r"https?://\S+/links/\S+", self.text)[0]

    @property
    def html(self):
        return self.message.get_body(["html"]).get_content()


class SmtpSession(socketserver.BaseRequestHandler):
    def handle(self):
        self.recipients = []
        self.username = None
        # Clients that reject the certificate or time out drop the connection.
        with suppress(OSError), self.request:
            if self.server.take_hanging_connection():
                self.server.hang_ended.wait()
                return
            self.reader = self.request.makefile("rb")
            if self.server.is_implicit_tls:
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.reader.readline().decode().strip():
                self.run_command(line)
        self.request.close()

    def send_reply(self, *lines):
        self.request.sendall("".join(f"{line}\r\n" for line in lines).encode())

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def run_command(self, line):
        match line.split()[0].upper():
            case "EHLO":
                starttls = ["250-STARTTLS"] if self.server.tls_context else []
                self.send_reply("250-localhost", *starttls, "250-SMTPUTF8", "250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                self.authenticate(line.split()[2])
            case "RCPT":
                self.add_recipient(line.partition("<")[2].rpartition(">")[0])
            case "DATA":
                self.receive_message()
            case "QUIT":
                self.send_reply(self.server.quit_reply)
            case _:
                self.send_reply("250 ok")

    def authenticate(self, encoded_credentials):
        _, username, password = b64decode(encoded_credentials).decode().split("\0")
        is_valid = (username, password) == self.server.credentials
        self.username = username if is_valid else None
        self.send_reply("235 ok" if is_valid else "535 invalid credentials")

    def add_recipient(self, address):
        if self.server.is_rejecting:
            self.send_reply("451 try again later")
            self.server.recipient_rejected.set()
        else:
            self.recipients.append(address)
            self.send_reply("250 ok")

    def receive_message(self):
        self.send_reply("354 continue")
        lines = []
        for line in self.reader:
            if line == b".\r\n":
                break
            lines.append(line.removeprefix(b"."))
        is_encrypted = isinstance(self.request, ssl.SSLSocket)
        self.server.record_email(
            ReceivedEmail(self.recipients, b"".join(lines), is_encrypted, self.username)
        )
        self.send_reply("250 accepted")


class SmtpServer(socketserver.ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpSession)
        self.port = self.server_address[1]
        self.emails = []
        self.tls_context = None
        self.is_implicit_tls = False
        self.credentials = None
        self.is_rejecting = False
        self.recipient_rejected = threading.Event()
        self.hanging_connection_count = 0
        self.hang_ended = threading.Event()
        self.quit_reply = "221 bye"
        self.condition = threading.Condition()

    def take_hanging_connection(self):
        with self.condition:
            is_hanging = self.hanging_connection_count > 0
            self.hanging_connection_count -= is_hanging
            return is_hanging

    def record_email(self, received_email):
        with self.condition:
            self.emails.append(received_email)
            self.condition.notify_all()

    def wait_for_emails(self, expected_count):
        with self.condition:
            assert self.condition.wait_for(lambda: len(self.emails) >= expected_count, timeout=30)
            return list(self.emails)


@contextmanager
def run_smtp_server():
    with SmtpServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.hang_ended.set()
        server.shutdown()
