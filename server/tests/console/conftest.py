import pytest

from stowline.users.models import Role
from tests.factories.console import open_console


@pytest.fixture
def open_page(app, administrator):
    """`await open_page("/orders")` is the administrator's view, unless `user` names another."""
    return lambda path, user=administrator: open_console(app, path, user=user)


@pytest.fixture
async def helpdesk_agent(warehouse):
    return await warehouse.create_user(role=Role.HELPDESK, site_ids=[])
