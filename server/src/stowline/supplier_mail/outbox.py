"""Delivers the queued supplier messages, each at least once."""

from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.catalog.models import Supplier
from stowline.errors import UnavailableError
from stowline.mail.smtp import create_message, send_message
from stowline.settings import Settings
from stowline.supplier_mail.models import SupplierMessage

BATCH_SIZE = 50
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 5, 15, 30, 60)]

SELECT_DUE_MESSAGES = (
    select(SupplierMessage, Supplier.order_email)
    .join(Supplier)
    .where(SupplierMessage.sent_at.is_(None), SupplierMessage.next_attempt_at <= func.now())
    .where(Supplier.order_email.is_not(None))
    .order_by(SupplierMessage.next_attempt_at)
    .limit(BATCH_SIZE)
    # A cancellation waits for this lock, and so learns whether the supplier has the order.
    .with_for_update(of=SupplierMessage, skip_locked=True)
)


async def send_entry(entry: SupplierMessage, *, recipient: str, settings: Settings) -> None:
    message = create_message(
        recipient=recipient, subject=entry.subject, text=entry.body, settings=settings
    )
    message["Reply-To"] = entry.reply_to
    # The same on every attempt, so that a mailbox can drop a copy that is sent after a crash.
    message.replace_header("Message-ID", f"<{entry.id}@{urlsplit(settings.public_url).hostname}>")
    await send_message(message, settings=settings)


async def deliver_supplier_messages(session: AsyncSession, *, settings: Settings) -> None:
    for entry, recipient in await session.execute(SELECT_DUE_MESSAGES):
        assert recipient is not None
        entry.attempt_count += 1
        try:
            await send_entry(entry, recipient=recipient, settings=settings)
        except UnavailableError:
            delay = RETRY_DELAYS[min(entry.attempt_count, len(RETRY_DELAYS)) - 1]
            entry.next_attempt_at = datetime.now(UTC) + delay
            # In an outage every other attempt would wait for the timeout too, holding the locks.
            return
        entry.sent_to = recipient
        entry.sent_at = datetime.now(UTC)
