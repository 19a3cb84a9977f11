"""The routers of the JSON API."""

from stowline.auth.router import router as auth_router
from stowline.cart.router import router as cart_router
from stowline.catalog.router import router as catalog_router
from stowline.exports.workspace_router import router as workspace_exports_router
from stowline.health import router as health_router
from stowline.invoices.router import router as invoices_router
from stowline.invoices.workspace_router import router as workspace_invoices_router
from stowline.labels.router import router as labels_router
from stowline.live.router import router as live_router
from stowline.media.router import router as media_router
from stowline.media.workspace_router import router as workspace_media_router
from stowline.notifications.router import router as notifications_router
from stowline.orders.router import router as orders_router
from stowline.orders.workspace_router import router as workspace_orders_router
from stowline.shipments.router import router as shipments_router
from stowline.shipments.workspace_router import router as workspace_shipments_router
from stowline.sign_on.router import router as sign_on_router
from stowline.sites.router import router as sites_router
from stowline.stock.router import router as stock_router
from stowline.tickets.router import router as tickets_router
from stowline.tickets.workspace_router import router as workspace_tickets_router

API_ROUTERS = [
    health_router,
    auth_router,
    sign_on_router,
    sites_router,
    catalog_router,
    stock_router,
    labels_router,
    cart_router,
    orders_router,
    shipments_router,
    invoices_router,
    tickets_router,
    media_router,
    notifications_router,
    live_router,
    workspace_orders_router,
    workspace_shipments_router,
    workspace_invoices_router,
    workspace_tickets_router,
    workspace_media_router,
    workspace_exports_router,
]
