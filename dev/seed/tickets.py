"""Tickets in every category and status, with their conversations."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import select, update

from dev.seed.context import SeedContext
from dev.seed.invoices import DISPUTED_BILL
from dev.seed.notifications import backdate_notifications
from dev.seed.pictures import render_carton_pictures
from stowline.auth.actor import Actor
from stowline.invoices.models import Invoice
from stowline.media.service import store_image
from stowline.tickets import service
from stowline.tickets.models import Ticket, TicketCategory, TicketMessage
from stowline.tickets.schemas import TicketInput, TicketMessageInput


async def backdate_ticket(context: SeedContext, *, ticket_id: UUID, age: timedelta) -> None:
    """Move the ticket's records that are younger than `age` back to it."""
    time = datetime.now(UTC) - age
    await context.session.execute(
        update(Ticket)
        .where(Ticket.id == ticket_id, Ticket.created_at > time)
        .values(created_at=time)
    )
    await context.session.execute(
        update(TicketMessage)
        .where(TicketMessage.ticket_id == ticket_id, TicketMessage.sent_at > time)
        .values(sent_at=time)
    )
    await backdate_notifications(context, target_id=ticket_id, time=time)


async def open_ticket(
    context: SeedContext, *, actor: Actor, age: timedelta, **fields: object
) -> UUID:
    ticket = TicketInput.model_validate({"site_id": context.sites[0].id, **fields})
    ticket_id = await service.create_ticket(context.session, actor=actor, ticket=ticket)
    await backdate_ticket(context, ticket_id=ticket_id, age=age)
    return ticket_id


async def add_replies(
    context: SeedContext, *, ticket_id: UUID, replies: list[tuple[Actor, timedelta, str]]
) -> None:
    """Each reply is its author, its age and its text."""
    for actor, age, body in replies:
        is_helpdesk = actor == context.helpdesk_agent
        reply = service.reply_as_helpdesk if is_helpdesk else service.reply_as_user
        message = TicketMessageInput(body=body)
        await reply(context.session, actor=actor, ticket_id=ticket_id, message=message)
        await backdate_ticket(context, ticket_id=ticket_id, age=age)


async def seed_closed_question(context: SeedContext) -> None:
    ticket_id = await open_ticket(
        context,
        actor=context.buyer,
        age=timedelta(days=12, hours=5),
        category=TicketCategory.PRODUCT_INFO,
        subject="Does SFP-10G-SR work over OM3?",
        body="Hall 2 still has OM3 trunks, and the longest run is about 180 m.",
    )
    answer = "Yes. It reaches 300 m on OM3 and 400 m on OM4, so 180 m is well within range."
    replies = [
        (context.helpdesk_agent, timedelta(days=12, hours=3), answer),
        (context.buyer, timedelta(days=12, hours=2), "That's what I needed, thank you."),
    ]
    await add_replies(context, ticket_id=ticket_id, replies=replies)
    await service.close_ticket(context.session, actor=context.helpdesk_agent, ticket_id=ticket_id)
    await service.mark_ticket_read(context.session, actor=context.buyer, ticket_id=ticket_id)
    await backdate_ticket(context, ticket_id=ticket_id, age=timedelta(days=11))


async def seed_open_quote(context: SeedContext) -> None:
    await open_ticket(
        context,
        actor=context.teammate,
        age=timedelta(days=2, hours=1),
        category=TicketCategory.QUOTE,
        subject="Volume price for 400 LC patch cords",
        body="We're cabling two new rows in March. Can we get a better price on 400 cords of 3 m?",
    )


async def seed_answered_complaint(context: SeedContext) -> None:
    session, buyer, agent = context.session, context.buyer, context.helpdesk_agent
    statement = select(Invoice).where(
        Invoice.site_id == context.sites[0].id, Invoice.number == DISPUTED_BILL.number
    )
    invoice = (await session.scalars(statement)).one()
    image_keys = [
        await store_image(
            session,
            actor=buyer,
            file=UploadFile(BytesIO(picture)),
            media_directory=context.settings.media_directory,
        )
        for picture in render_carton_pictures()
    ]
    ticket_id = await open_ticket(
        context,
        actor=buyer,
        age=timedelta(days=1, hours=1),
        category=TicketCategory.ORDER_ISSUE,
        subject="Billed for a piece that arrived damaged",
        body="One carton was crushed at the corner. The invoice bills the full quantity.",
        image_keys=image_keys,
        order_id=invoice.order_id,
        invoice_id=invoice.id,
    )
    replies = [
        (agent, timedelta(days=1), "Thanks for the photos. Do you still have the carton?"),
        (context.teammate, timedelta(hours=2), "Yes, it's on the returns shelf at dock 2."),
        (agent, timedelta(minutes=25), "They'll credit it. Can FedEx collect it tomorrow morning?"),
    ]
    await add_replies(context, ticket_id=ticket_id, replies=replies)


async def seed_tickets(context: SeedContext) -> None:
    await seed_closed_question(context)
    await seed_open_quote(context)
    await seed_answered_complaint(context)
