"""Sends one message through the configured SMTP server."""

import asyncio
import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

from stowline.errors import UnavailableError
from stowline.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
# A stalled SMTP server would otherwise fill the default pool, which writes the uploaded files.
SMTP_EXECUTOR = ThreadPoolExecutor(max_workers=16, thread_name_prefix="smtp")


def create_message(*, recipient: str, subject: str, text: str, settings: Settings) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    # A header cannot hold a line break, and a subject may quote users' text.
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(text)
    return message


def open_connection(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def deliver_message(message: EmailMessage, settings: Settings) -> None:
    with open_connection(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username and settings.smtp_password:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        connection.send_message(message)


async def send_message(message: EmailMessage, *, settings: Settings) -> None:
    try:
        await asyncio.get_running_loop().run_in_executor(
            SMTP_EXECUTOR, deliver_message, message, settings
        )
    except OSError as error:
        logger.warning("SMTP server %s did not accept a message: %r", settings.smtp_host, error)
        raise UnavailableError(
            "mail_unavailable", "The SMTP server did not accept the message"
        ) from error
