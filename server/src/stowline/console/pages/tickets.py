from uuid import UUID, uuid4

from fastapi import APIRouter, Response

from stowline.console.context import Context, StaffContext
from stowline.console.forms import Form, PostedForm
from stowline.console.rendering import redirect_to
from stowline.console.views import View, choose_view
from stowline.console.wording import WHOLE_FORM, Notice
from stowline.media.schemas import MAXIMUM_IMAGE_COUNT
from stowline.media.service import store_image
from stowline.pagination import PageParameters
from stowline.schemas import SearchText
from stowline.tickets import queries, service
from stowline.tickets.models import TicketStatus
from stowline.tickets.schemas import TicketMessageInput

VIEWS: dict[str, View[TicketStatus]] = {
    "open": View("Needs a reply", [TicketStatus.OPEN], "Every ticket is answered"),
    "answered": View("Answered", [TicketStatus.AWAITING_USER], "No answered tickets"),
    "closed": View("Closed", [TicketStatus.CLOSED], "No closed tickets"),
    "all": View("All", [], "No tickets yet"),
}

router = APIRouter(prefix="/tickets")


@router.get("")
async def list_tickets(
    context: StaffContext, page: PageParameters, view: str = "", search: SearchText = ""
) -> Response:
    chosen_view = choose_view(VIEWS, view)
    tickets = await queries.list_tickets(
        context.session,
        actor=context.actor,
        site_ids=await context.list_site_ids(),
        statuses=chosen_view.statuses,
        search=search,
        page=page,
    )
    return await context.render(
        "tickets/list.html", tickets=tickets, views=VIEWS, view=chosen_view, search=search
    )


async def render_ticket(context: Context, ticket_id: UUID, form: Form | None = None) -> Response:
    ticket = await queries.get_ticket_detail(
        context.session,
        actor=context.actor,
        ticket_id=ticket_id,
        site_ids=await context.list_site_ids(),
    )
    return await context.render(
        "tickets/detail.html", form=form, ticket=ticket, client_request_id=uuid4()
    )


@router.get("/{ticket_id}")
async def show_ticket(context: StaffContext, ticket_id: UUID) -> Response:
    return await render_ticket(context, ticket_id)


async def store_photos(context: Context, form: Form) -> list[str]:
    files = form.get_files("file")
    if len(files) > MAXIMUM_IMAGE_COUNT:
        form.errors["file"] = f"Choose at most {MAXIMUM_IMAGE_COUNT} photos."
        return []
    media_directory = context.settings.media_directory
    keys = []
    for file in files:
        key = await store_image(
            context.session, actor=context.actor, file=file, media_directory=media_directory
        )
        # If the reply is refused, the cleanup job needs this row to find and delete the files.
        await context.session.commit()
        keys.append(key)
    return keys


@router.post("/{ticket_id}/messages")
async def send_reply(context: StaffContext, form: PostedForm, ticket_id: UUID) -> Response:
    async with form.collect_errors(context.session):
        message = form.parse(
            TicketMessageInput,
            messages={WHOLE_FORM: "Write a reply or attach a photo."},
            image_keys=await store_photos(context, form),
        )
        await service.reply_as_helpdesk(
            context.session, actor=context.actor, ticket_id=ticket_id, message=message
        )
        return redirect_to(f"/tickets/{ticket_id}", Notice.REPLY_SENT)
    return await render_ticket(context, ticket_id, form)


@router.post("/{ticket_id}/close")
async def close_ticket(context: StaffContext, _form: PostedForm, ticket_id: UUID) -> Response:
    await service.close_ticket(context.session, actor=context.actor, ticket_id=ticket_id)
    return redirect_to("/tickets", Notice.TICKET_CLOSED)
