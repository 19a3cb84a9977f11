"""Imports every model, so that foreign keys resolve and Alembic sees all tables."""

from stowline.auth import models as auth
from stowline.cart import models as cart
from stowline.catalog import models as catalog
from stowline.invoices import models as invoices
from stowline.media import models as media
from stowline.model_base import Base
from stowline.notifications import models as notifications
from stowline.orders import models as orders
from stowline.organizations import models as organizations
from stowline.shipments import models as shipments
from stowline.sites import models as sites
from stowline.stock import models as stock
from stowline.supplier_mail import models as supplier_mail
from stowline.tickets import models as tickets
from stowline.users import models as users

__all__ = [
    "Base",
    "auth",
    "cart",
    "catalog",
    "invoices",
    "media",
    "notifications",
    "orders",
    "organizations",
    "shipments",
    "sites",
    "stock",
    "supplier_mail",
    "tickets",
    "users",
]
