from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from twodown.settings import Settings


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


MailSender = Callable[[Settings, Mail], Awaitable[None]]


async def send_smtp_mail(settings: Settings, mail: Mail) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Two Down",
        MAIL_STARTTLS=settings.mail_security == "starttls",
        MAIL_SSL_TLS=settings.mail_security == "tls",
        USE_CREDENTIALS=bool(settings.mail_username),
    )
    await FastMail(config).send_message(
        MessageSchema(
            recipients=[NameEmail("Two Down operator", mail.recipient)],
            subject=mail.subject,
            body=mail.body,
            subtype=MessageType.plain,
        )
    )
