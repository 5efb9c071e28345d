import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.processes import find_free_port


class Inbox(list):
    # An SMTP reply with which to refuse each mail.
    refusal = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        if self.refusal:
            return self.refusal
        self.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


@contextmanager
def receive_mail(settings):
    """Point `settings` at a local SMTP server, and yield the list of mail that it receives."""
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    settings.mail_server, settings.mail_port = controller.hostname, controller.port
    settings.mail_security = "none"
    try:
        yield inbox
    finally:
        controller.stop()
