"""Every operation is tried by callers who must not reach the warehouse's records."""

import json

import pytest

from stowline.users.models import Role
from tests.routes.operations import OPERATIONS

PUBLIC_PATH_PREFIXES = ("/health", "/auth/options", "/auth/code", "/auth/verify", "/auth/sign-on/")
HELPDESK_PATH_PREFIXES = ("/workspace/tickets", "/workspace/media")

PROTECTED = [item for item in OPERATIONS if not item.path.startswith(PUBLIC_PATH_PREFIXES)]
APP = [item for item in PROTECTED if not item.is_workspace]
WORKSPACE = [item for item in PROTECTED if item.is_workspace]
ADMINISTRATIVE = [item for item in WORKSPACE if not item.path.startswith(HELPDESK_PATH_PREFIXES)]


def assert_records_are_hidden(response, api_request, identifiers):
    """A request that names a record is not found. Any other one returns none of the records."""
    record_ids = [value for name, value in identifiers.items() if name != "barcode"]
    if any(record_id in json.dumps(api_request.parts) for record_id in record_ids):
        assert response.status_code == 404
    else:
        assert [record_id for record_id in record_ids if record_id in response.text] == []


@pytest.mark.parametrize("operation", PROTECTED, ids=str)
async def test_permitted_user_reaches_the_operation(api_request, permitted_user):
    """This shows that the refusals below are caused by the caller, and not by the request."""
    response = await api_request.send(permitted_user.client)

    assert response.is_success or response.status_code == 409, response.text


@pytest.mark.parametrize("operation", PROTECTED, ids=str)
async def test_request_without_a_token_is_unauthorized(api_request, anonymous_client):
    assert (await api_request.send(anonymous_client)).status_code == 401


@pytest.mark.parametrize("operation", APP, ids=str)
async def test_user_of_another_site_finds_nothing(api_request, identifiers, other_site):
    user = await other_site.create_user()

    assert_records_are_hidden(await api_request.send(user.client), api_request, identifiers)


@pytest.mark.parametrize("operation", PROTECTED, ids=str)
async def test_administrator_of_another_organization_finds_nothing(
    api_request, identifiers, other_organization
):
    user = await other_organization.create_user(role=Role.ADMIN)

    assert_records_are_hidden(await api_request.send(user.client), api_request, identifiers)


@pytest.mark.parametrize("operation", WORKSPACE, ids=str)
async def test_member_is_forbidden_in_the_workspace(api_request, buyer):
    assert (await api_request.send(buyer.client)).status_code == 403


@pytest.mark.parametrize("operation", ADMINISTRATIVE, ids=str)
async def test_helpdesk_agent_is_forbidden_outside_tickets(api_request, warehouse):
    agent = await warehouse.create_user(role=Role.HELPDESK)

    assert (await api_request.send(agent.client)).status_code == 403
