import structlog

from dev.billing import create_fake_verifiers
from dev.settings import DevSettings
from twodown.context import Integrations
from twodown.logs import configure_logging
from twodown.mail import Mail
from twodown.settings import Settings


async def log_mail(settings: Settings, mail: Mail) -> None:
    structlog.get_logger().warning(
        "mail", recipient=mail.recipient, subject=mail.subject, body=mail.body
    )


def configure_development() -> tuple[Settings, Integrations]:
    settings = DevSettings()
    console_renderer = structlog.dev.ConsoleRenderer(
        exception_formatter=structlog.dev.plain_traceback
    )
    configure_logging(settings.log_level, [console_renderer])
    return settings, Integrations(purchase_verifiers=create_fake_verifiers(), send_mail=log_mail)
