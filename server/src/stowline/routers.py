"""The routers of the JSON API."""

from stowline.auth.router import router as auth_router
from stowline.cart.router import router as cart_router
from stowline.catalog.router import router as catalog_router
from stowline.health import router as health_router
from stowline.live.router import router as live_router
from stowline.notifications.router import router as notifications_router
from stowline.orders.router import router as orders_router
from stowline.sign_on.router import router as sign_on_router
from stowline.sites.router import router as sites_router

API_ROUTERS = [
    health_router,
    auth_router,
    sign_on_router,
    sites_router,
    catalog_router,
    cart_router,
    orders_router,
    notifications_router,
    live_router,
]
