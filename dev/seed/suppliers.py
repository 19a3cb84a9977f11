from dev.seed.context import SeedContext
from stowline.catalog.suppliers import select_suppliers


async def seed_order_emails(context: SeedContext) -> None:
    """This runs after the seeded approvals, whose mail would otherwise fill the inbox."""
    suppliers = (await context.session.scalars(select_suppliers(context.administrator))).all()
    # The last one has no address, so that the console shows that state too.
    for supplier in suppliers[:-1]:
        supplier.order_email = f"orders@{supplier.name.split()[0].lower()}.example.com"
