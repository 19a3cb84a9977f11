"""The Jinja environment, and the two kinds of response that pages return."""

from collections.abc import Iterable
from datetime import UTC, date, datetime
from decimal import Decimal
from enum import StrEnum
from http import HTTPStatus
from urllib.parse import urlencode

from babel.dates import format_date, format_datetime
from babel.numbers import format_currency
from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from stowline.catalog.models import Supplier
from stowline.console.forms import Form
from stowline.console.security import CONSOLE_PATH
from stowline.console.wording import LABELS, STATUSES, Notice, Status
from stowline.sites.models import Site

LOCALE = "en_US"


def format_money(amount: Decimal, currency: str) -> str:
    """Keep the extra decimals of a unit price such as 0.0542."""
    return format_currency(amount, currency, locale=LOCALE, decimal_quantization=False)


def format_day(day: date) -> str:
    return format_date(day, "medium", locale=LOCALE)


def format_time(timestamp: datetime) -> str:
    return format_datetime(timestamp, "MMM d, y, HH:mm 'UTC'", tzinfo=UTC, locale=LOCALE)


def format_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


def list_options(records: Iterable[Site | Supplier], value_name: str) -> list[tuple[object, str]]:
    return [(getattr(record, value_name), record.name) for record in records]


def get_status(status: StrEnum) -> Status:
    return STATUSES[type(status)][status]


def create_query_url(request: Request, **changes: object) -> str:
    """Return this page's URL with `changes` in its query, and without its position or notice."""
    kept = {name: request.query_params.get(name) for name in ("view", "search")}
    query = urlencode({name: value for name, value in (kept | changes).items() if value})
    return f"?{query}"


environment = Environment(
    loader=PackageLoader("stowline.console"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters |= {
    "money": format_money,
    "day": format_day,
    "time": format_time,
    "number": "{:,}".format,
    "options": list_options,
    "initials": format_initials,
    "label": LABELS.__getitem__,
}
environment.globals |= {"get_status": get_status, "create_query_url": create_query_url}


def render_page(
    request: Request, template_name: str, *, form: Form | None = None, **values: object
) -> HTMLResponse:
    form = form or Form()
    notice = Notice.__members__.get(request.query_params.get("notice", "").upper())
    html = environment.get_template(template_name).render(
        request=request, form=form, notice=notice, **values
    )
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
    # The back button must not show a page, or a new API key, after sign-out.
    return HTMLResponse(html, status_code, headers={"Cache-Control": "no-store"})


def redirect_to(path: str, notice: Notice | None = None) -> RedirectResponse:
    """`path` is relative to the console's root."""
    query = f"?notice={notice.name.lower()}" if notice else ""
    return RedirectResponse(f"{CONSOLE_PATH}{path}{query}", HTTPStatus.SEE_OTHER)
