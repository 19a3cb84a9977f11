import asyncio
import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from stowline.auth.codes import reset_sign_in_failures
from stowline.auth.models import SignInCode, SignInFailure


@pytest.fixture
def request_code(anonymous_client):
    return lambda email: anonymous_client.post("/auth/code", json={"email": email})


@pytest.fixture
def verify_code(anonymous_client, buyer):
    return lambda code: anonymous_client.post(
        "/auth/verify", json={"email": buyer.email, "code": code}
    )


@pytest.fixture
async def code(request_code, buyer, inbox):
    await request_code(buyer.email)
    [message] = inbox.list_messages(buyer.email)
    return re.search(r"\d{6}", message.get_content()).group()


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def update_stored_code(begin_transaction, buyer, code):
    async def update_values(**values):
        async with begin_transaction() as session:
            await session.execute(
                update(SignInCode).where(SignInCode.user_id == buyer.id).values(values)
            )

    return update_values


@pytest.fixture
async def twenty_failures(code, begin_transaction, buyer):
    async with begin_transaction() as session:
        session.add_all(SignInFailure(user_id=buyer.id) for _ in range(20))


async def test_emailed_code_signs_the_user_in(verify_code, code, warehouse):
    response = await verify_code(code)

    assert response.json()["user"]["siteIds"] == [str(warehouse.site.id)]


async def test_unprovisioned_email_is_not_found(request_code):
    response = await request_code("nobody@example.com")

    assert (response.status_code, response.json()["code"]) == (404, "account_not_found")


async def test_deactivated_account_is_not_found(request_code, buyer, deactivated_buyer):
    response = await request_code(buyer.email)

    assert response.status_code == 404


async def test_email_ignores_case_and_surrounding_spaces(request_code, buyer, inbox):
    await request_code(f"  {buyer.email.upper()} ")

    assert len(inbox.list_messages(buyer.email)) == 1


async def test_wrong_code_reports_the_remaining_attempts(verify_code, wrong_code):
    response = await verify_code(wrong_code)

    assert (response.status_code, response.json()["details"]) == (400, {"remainingAttemptCount": 4})


async def test_concurrent_uses_of_one_code_sign_in_once(verify_code, code):
    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_sixth_guess_is_refused_even_if_it_is_right(verify_code, code, wrong_code):
    await asyncio.gather(*(verify_code(wrong_code) for _ in range(5)))

    response = await verify_code(code)

    assert (response.status_code, response.json()["code"]) == (400, "too_many_attempts")


async def test_expired_code_is_refused(verify_code, code, update_stored_code):
    await update_stored_code(expires_at=datetime.now(UTC))

    response = await verify_code(code)

    assert response.json()["code"] == "code_expired"


async def test_second_send_within_30_seconds_is_refused(request_code, buyer, code):
    response = await request_code(buyer.email)

    assert (response.status_code, response.json()["code"]) == (429, "code_recently_sent")


async def test_new_code_can_be_sent_after_30_seconds(
    request_code, buyer, update_stored_code, inbox
):
    await update_stored_code(sent_at=datetime.now(UTC) - timedelta(seconds=30))

    await request_code(buyer.email)

    assert len(inbox.list_messages(buyer.email)) == 2


async def test_twenty_failures_lock_the_account(verify_code, code, twenty_failures):
    response = await verify_code(code)

    assert (response.status_code, response.json()["code"]) == (429, "account_locked")


async def test_reset_unlocks_the_account(
    verify_code, code, twenty_failures, begin_transaction, buyer
):
    async with begin_transaction() as session:
        await reset_sign_in_failures(session, user_id=buyer.id)

    response = await verify_code(code)

    assert response.status_code == 200


async def test_smtp_outage_is_reported(request_code, buyer, smtp_outage):
    response = await request_code(buyer.email)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_failed_send_can_be_retried_at_once(request_code, buyer, inbox, smtp_outage):
    await request_code(buyer.email)
    inbox.is_refusing = False

    response = await request_code(buyer.email)

    assert response.status_code == 204


async def test_stalled_send_does_not_delay_the_accounts_next_request(
    request_code, buyer, stalled_inbox
):
    responses = asyncio.as_completed([request_code(buyer.email), request_code(buyer.email)])

    early_response = await next(responses)
    stalled_inbox.is_responding.set()
    late_response = await next(responses)

    assert (early_response.status_code, late_response.status_code) == (429, 204)
