from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from stowline.auth.models import SignOnCode
from stowline.sign_on.service import create_sign_on_code

# The example of RFC 7636, appendix B.
VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


@pytest.fixture
async def code(buyer, begin_transaction, settings):
    async with begin_transaction() as session:
        return await create_sign_on_code(
            session, email=buyer.email, code_challenge=CHALLENGE, settings=settings
        )


async def exchange_code(client, code, verifier=VERIFIER):
    return await client.post(
        "/auth/sign-on/exchange", json={"code": code, "codeVerifier": verifier}
    )


async def test_code_and_verifier_sign_the_user_in(anonymous_client, buyer, code):
    response = await exchange_code(anonymous_client, code)

    assert response.json()["user"]["email"] == buyer.email


async def test_replayed_code_is_refused(anonymous_client, code):
    await exchange_code(anonymous_client, code)

    response = await exchange_code(anonymous_client, code)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_sign_on_code")


async def test_wrong_verifier_is_refused(anonymous_client, code):
    response = await exchange_code(anonymous_client, code, verifier="x" * 43)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code_verifier")


async def test_wrong_verifier_uses_the_code_up(anonymous_client, code):
    await exchange_code(anonymous_client, code, verifier="x" * 43)

    response = await exchange_code(anonymous_client, code)

    assert response.json()["code"] == "invalid_sign_on_code"


async def test_expired_code_is_refused(anonymous_client, buyer, code, begin_transaction):
    async with begin_transaction() as session:
        statement = update(SignOnCode).where(SignOnCode.user_id == buyer.id)
        await session.execute(statement.values(expires_at=datetime.now(UTC)))

    response = await exchange_code(anonymous_client, code)

    assert response.json()["code"] == "invalid_sign_on_code"
