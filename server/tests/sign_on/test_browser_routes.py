"""The flow through a working provider is covered by the end-to-end tests."""

import socket

import pytest

from tests.fixtures.server import create_client, run_app

START_PARAMETERS = {"codeChallenge": "c" * 43, "redirectUrl": "stowline://sign-on", "state": "abc"}


@pytest.fixture
async def browser(settings):
    """A client of a server whose provider refuses connections."""
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        issuer = f"http://127.0.0.1:{unused_socket.getsockname()[1]}"
        overrides = {"oidc_issuer": issuer, "oidc_client_id": "stowline"}
        async with run_app(settings.model_copy(update=overrides)) as app:
            yield create_client(app)


async def test_sign_on_is_not_offered_without_a_provider(anonymous_client):
    response = await anonymous_client.get("/auth/options")

    assert response.json() == {"isSignOnAvailable": False}


async def test_unlisted_redirect_url_is_refused(browser):
    parameters = START_PARAMETERS | {"redirectUrl": "otherapp://sign-on"}

    response = await browser.get("/auth/sign-on/start", params=parameters)

    assert response.json()["code"] == "invalid_redirect_url"


async def test_unreachable_provider_returns_to_the_app_with_an_error(browser):
    response = await browser.get("/auth/sign-on/start", params=START_PARAMETERS)

    assert response.headers["location"] == "stowline://sign-on?state=abc&error=sign_on_failed"


async def test_callback_without_a_started_sign_on_is_refused(browser):
    response = await browser.get("/auth/sign-on/callback", params={"code": "x", "state": "y"})

    assert response.json()["code"] == "sign_on_expired"
