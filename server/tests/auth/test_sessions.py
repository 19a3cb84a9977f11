import jwt

from tests.fixtures.server import create_client


async def test_token_identifies_its_user(buyer):
    response = await buyer.client.get("/auth/user")

    assert response.json()["email"] == buyer.email


async def test_sign_out_revokes_the_token(buyer):
    await buyer.client.post("/auth/sign-out")

    assert (await buyer.client.get("/auth/user")).status_code == 401


async def test_deactivation_revokes_the_token(buyer, deactivated_buyer):
    assert (await buyer.client.get("/auth/user")).status_code == 401


async def test_expired_session_is_unauthorized(buyer, expired_session):
    assert (await buyer.client.get("/auth/user")).status_code == 401


async def test_token_signed_with_another_secret_is_unauthorized(app, buyer):
    claims = jwt.decode(buyer.token, options={"verify_signature": False})
    token = jwt.encode(claims, "another-secret-of-at-least-32-characters")

    response = await create_client(app, token).get("/auth/user")

    assert response.status_code == 401
