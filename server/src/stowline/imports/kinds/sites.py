from collections.abc import AsyncIterator
from decimal import Decimal

from sqlalchemy import Column as SqlColumn
from sqlalchemy import Numeric, Text, select, update

from stowline.imports.columns import CellType, Column
from stowline.imports.kinds.base import Importer
from stowline.imports.report import RowProblem
from stowline.imports.staging import add_problems, define_staging_table
from stowline.sites.administration import (
    SiteDetails,
    SiteFields,
    can_change_currency,
    create_site,
    list_organization_sites,
    set_balance,
    update_site_details,
)
from stowline.sites.models import Site

COLUMNS = [
    Column("code", CellType.TEXT, "IAD1", ("site code", "site id")),
    Column("name", CellType.TEXT, "Ashburn North", ("site name",)),
    Column("city", CellType.TEXT, "Ashburn", ("town",)),
    Column(
        "ship_to_address",
        CellType.MULTILINE_TEXT,
        "100 Dock Road, Ashburn, VA 20147",
        ("address", "ship to", "shipping address", "delivery address"),
    ),
    Column(
        "blanket_po_number",
        CellType.TEXT,
        "BPO-1001",
        ("blanket po", "blanket po no", "po", "po number", "po no"),
    ),
    Column(
        "blanket_po_remaining",
        CellType.MONEY,
        "250000.00",
        ("blanket po balance", "po balance", "po remaining", "remaining", "balance"),
    ),
    Column("currency", CellType.TEXT, "USD", ("currency code",)),
    Column(
        "tax_rate",
        CellType.PERCENTAGE,
        "6.25",
        ("tax", "sales tax", "vat", "vat rate"),
        is_optional=True,
    ),
    Column("freight_fee", CellType.MONEY, "45.00", ("freight", "shipping fee"), is_optional=True),
]

STAGING = define_staging_table(
    "staged_sites",
    *(
        SqlColumn(name, Numeric() if field.annotation is Decimal else Text())
        for name, field in SiteFields.model_fields.items()
    ),
)


def has_same_details(site: Site, fields: SiteFields) -> bool:
    return all(getattr(site, name) == getattr(fields, name) for name in SiteDetails.model_fields)


def has_new_balance(site: Site, fields: SiteFields) -> bool:
    """Importing the same file again must not give back what approvals have spent since."""
    return fields.blanket_po_remaining != site.imported_blanket_po_remaining


class SiteImporter(Importer[SiteFields]):
    """Sites are few, so each goes through the same functions as the console's form."""

    columns = COLUMNS
    row_model = SiteFields
    staging = STAGING
    key_column = "code"
    key_description = "code"

    def create_staged_row(self, row: SiteFields) -> dict[str, object]:
        return row.model_dump() | {"row_key": row.code.lower()}

    async def read_rows(self) -> AsyncIterator[tuple[int, SiteFields, Site | None]]:
        """Yield each row's number, its fields and the stored site that it describes."""
        sites = await list_organization_sites(
            self.session, organization_id=self.scope.organization_id
        )
        sites_by_key = {site.code.lower(): site for site in sites}
        for row in await self.session.execute(select(STAGING)):
            fields = SiteFields.model_validate(row, from_attributes=True)
            if site := sites_by_key.get(row.row_key):
                kept_values = {name: getattr(site, name) for name in self.scope.absent_fields}
                fields = fields.model_copy(update=kept_values)
            yield row.row_number, fields, site

    async def compare_rows(self) -> None:
        async for row_number, fields, site in self.read_rows():
            if site is None:
                continue
            is_unchanged = has_same_details(site, fields) and not has_new_balance(site, fields)
            statement = update(STAGING).where(STAGING.c.row_number == row_number)
            await self.session.execute(
                statement.values(existing_id=site.id, is_unchanged=is_unchanged)
            )
            if fields.currency != site.currency and not await can_change_currency(
                self.session, site=site
            ):
                cause = f"The site has orders in {site.currency}, so its currency cannot change."
                problem = RowProblem(row_number, "currency", fields.currency, cause)
                await add_problems(self.session, [problem])

    async def apply_rows(self) -> None:
        session, user_id = self.session, self.scope.user_id
        async for _, fields, site in self.read_rows():
            if site is None:
                site = await create_site(
                    session,
                    organization_id=self.scope.organization_id,
                    fields=fields,
                    user_id=user_id,
                )
            elif has_new_balance(site, fields):
                balance = fields.blanket_po_remaining
                await set_balance(session, site=site, balance=balance, user_id=user_id)
            if not has_same_details(site, fields):
                await update_site_details(session, site=site, details=fields)
            site.imported_blanket_po_remaining = fields.blanket_po_remaining
