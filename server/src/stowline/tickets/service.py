"""Opens, answers and closes tickets."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stowline.auth.actor import Actor
from stowline.errors import NotFoundError
from stowline.invoices.models import Invoice
from stowline.live.events import TicketChangedEvent
from stowline.live.publish import publish_event
from stowline.media.service import attach_media
from stowline.notifications.models import NotificationType, TargetType
from stowline.notifications.service import NotificationContent, notify_users
from stowline.orders.models import Order
from stowline.shipments.models import Shipment
from stowline.sites.scope import list_organization_site_ids
from stowline.tickets.models import (
    AuthorRole,
    Ticket,
    TicketMessage,
    TicketParticipant,
    TicketStatus,
)
from stowline.tickets.queries import PREVIEW_LENGTH
from stowline.tickets.schemas import TicketInput, TicketMessageInput

STATUS_AFTER_MESSAGE = {
    AuthorRole.USER: TicketStatus.OPEN,
    AuthorRole.HELPDESK: TicketStatus.AWAITING_USER,
}


async def lock_ticket(
    session: AsyncSession, *, ticket_id: UUID, site_ids: Sequence[UUID]
) -> Ticket:
    statement = select(Ticket).where(Ticket.id == ticket_id, Ticket.site_id.in_(site_ids))
    ticket = await session.scalar(statement.with_for_update())
    if ticket is None:
        raise NotFoundError("ticket", ticket_id)
    return ticket


def set_status(session: AsyncSession, *, ticket: Ticket, status: TicketStatus) -> None:
    ticket.status = status
    publish_event(session, TicketChangedEvent(site_id=ticket.site_id, ticket_id=ticket.id))


async def add_message(
    session: AsyncSession,
    *,
    actor: Actor,
    ticket: Ticket,
    author_role: AuthorRole,
    message: TicketMessageInput,
) -> bool:
    """Return False, having changed nothing, if `message.client_request_id` is already stored."""
    statement = insert(TicketMessage).values(
        ticket_id=ticket.id,
        client_request_id=message.client_request_id,
        author_id=actor.id,
        author_role=author_role,
        body=message.body,
        image_keys=message.image_keys,
    )
    if await session.scalar(statement.on_conflict_do_nothing().returning(TicketMessage.id)) is None:
        return False
    await attach_media(session, actor=actor, site_id=ticket.site_id, keys=message.image_keys)
    set_status(session, ticket=ticket, status=STATUS_AFTER_MESSAGE[author_role])
    return True


async def add_user_message(
    session: AsyncSession, *, actor: Actor, ticket: Ticket, message: TicketMessageInput
) -> None:
    await add_message(
        session, actor=actor, ticket=ticket, author_role=AuthorRole.USER, message=message
    )
    participant = insert(TicketParticipant).values(
        ticket_id=ticket.id, user_id=actor.id, has_unread_reply=False
    )
    await session.execute(participant.on_conflict_do_nothing())


async def require_related_records(session: AsyncSession, *, ticket: TicketInput) -> None:
    references: list[tuple[str, type[Order | Shipment | Invoice], UUID | None]] = [
        ("order", Order, ticket.order_id),
        ("shipment", Shipment, ticket.shipment_id),
        ("invoice", Invoice, ticket.invoice_id),
    ]
    for resource_name, model, record_id in references:
        is_of_site = exists().where(model.id == record_id, model.site_id == ticket.site_id)
        if record_id is not None and not await session.scalar(select(is_of_site)):
            raise NotFoundError(resource_name, record_id)


async def create_ticket(session: AsyncSession, *, actor: Actor, ticket: TicketInput) -> UUID:
    """Return the ticket's identifier, which is the same when `client_request_id` is repeated."""
    actor.require_site(ticket.site_id)
    await require_related_records(session, ticket=ticket)
    statement = insert(Ticket).values(
        **ticket.model_dump(by_alias=False, exclude={"body", "image_keys"}),
        status=TicketStatus.OPEN,
        created_by=actor.id,
    )
    new_ticket: Ticket | None = await session.scalar(
        statement.on_conflict_do_nothing().returning(Ticket)
    )
    if new_ticket is None:
        earlier_ticket_id = select(Ticket.id).where(
            Ticket.site_id == ticket.site_id, Ticket.client_request_id == ticket.client_request_id
        )
        return (await session.execute(earlier_ticket_id)).scalar_one()
    await add_user_message(session, actor=actor, ticket=new_ticket, message=ticket)
    return new_ticket.id


async def reply_as_user(
    session: AsyncSession, *, actor: Actor, ticket_id: UUID, message: TicketMessageInput
) -> None:
    """A reply to a closed ticket opens it again."""
    ticket = await lock_ticket(session, ticket_id=ticket_id, site_ids=actor.site_ids)
    await add_user_message(session, actor=actor, ticket=ticket, message=message)


async def mark_ticket_read(session: AsyncSession, *, actor: Actor, ticket_id: UUID) -> None:
    await lock_ticket(session, ticket_id=ticket_id, site_ids=actor.site_ids)
    await session.execute(
        update(TicketParticipant)
        .where(TicketParticipant.ticket_id == ticket_id, TicketParticipant.user_id == actor.id)
        .values(has_unread_reply=False)
    )


async def notify_about_ticket(
    session: AsyncSession,
    *,
    ticket: Ticket,
    user_ids: Collection[UUID],
    notification_type: NotificationType,
    title: str,
    body: str,
) -> None:
    content = NotificationContent(
        site_id=ticket.site_id,
        type=notification_type,
        target_type=TargetType.TICKET,
        target_id=ticket.id,
        title=title,
        body=body,
    )
    await notify_users(session, content=content, user_ids=user_ids)


async def reply_as_helpdesk(
    session: AsyncSession, *, actor: Actor, ticket_id: UUID, message: TicketMessageInput
) -> None:
    site_ids = await list_organization_site_ids(session, actor=actor)
    ticket = await lock_ticket(session, ticket_id=ticket_id, site_ids=site_ids)
    is_new = await add_message(
        session, actor=actor, ticket=ticket, author_role=AuthorRole.HELPDESK, message=message
    )
    if not is_new:
        return
    participant_ids = await session.scalars(
        update(TicketParticipant)
        .where(TicketParticipant.ticket_id == ticket.id)
        .values(has_unread_reply=True)
        .returning(TicketParticipant.user_id)
    )
    await notify_about_ticket(
        session,
        ticket=ticket,
        user_ids=participant_ids.all(),
        notification_type=NotificationType.TICKET_REPLIED,
        title=f"Helpdesk replied: {ticket.subject}",
        body=message.body[:PREVIEW_LENGTH] or "Sent a photo.",
    )


async def close_ticket(session: AsyncSession, *, actor: Actor, ticket_id: UUID) -> None:
    """Closing a closed ticket changes nothing."""
    site_ids = await list_organization_site_ids(session, actor=actor)
    ticket = await lock_ticket(session, ticket_id=ticket_id, site_ids=site_ids)
    if ticket.status == TicketStatus.CLOSED:
        return
    set_status(session, ticket=ticket, status=TicketStatus.CLOSED)
    participant_ids = await session.scalars(
        select(TicketParticipant.user_id).where(TicketParticipant.ticket_id == ticket.id)
    )
    await notify_about_ticket(
        session,
        ticket=ticket,
        user_ids=participant_ids.all(),
        notification_type=NotificationType.TICKET_CLOSED,
        title=f"Ticket closed: {ticket.subject}",
        body="Reply to open it again.",
    )
