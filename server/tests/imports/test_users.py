from sqlalchemy import select

from stowline.users.models import Role, SiteMembership, User
from tests.factories.imports import join_lines, list_rows, run_import
from tests.factories.warehouse import create_unique_text


async def import_users(warehouse, *rows):
    return await run_import(
        warehouse, "users", join_lines("email,display_name,site_codes,role", *rows)
    )


async def list_site_ids(warehouse, email):
    statement = select(SiteMembership.site_id).join(User).where(User.email == email)
    return set(await list_rows(warehouse, statement))


async def test_new_user_joins_each_listed_site(warehouse, other_site, administrator):
    email = f"{create_unique_text('dana')}@example.com"
    codes = f"{warehouse.site.code.lower()}; {other_site.site.code}"

    await import_users(warehouse, f"{email.upper()},Dana,{codes},")

    assert await list_site_ids(warehouse, email) == {warehouse.site.id, other_site.site.id}


async def test_listed_sites_replace_the_stored_ones(warehouse, other_site, administrator, buyer):
    await import_users(warehouse, f"{buyer.email},Ada Buyer,{other_site.site.code},")

    assert await list_site_ids(warehouse, buyer.email) == {other_site.site.id}


async def test_row_that_matches_the_account_is_unchanged(warehouse, administrator, buyer):
    result = await import_users(warehouse, f"{buyer.email},Ada Buyer,{warehouse.site.code},Member")

    assert result.counts == {"unchanged": 1}


async def test_empty_role_keeps_the_stored_role(warehouse, administrator):
    await import_users(warehouse, f"{administrator.email},New Name,,")

    statement = select(User.role).where(User.id == administrator.id)
    assert await list_rows(warehouse, statement) == [Role.ADMIN]


async def test_site_of_another_organization_is_unknown(
    warehouse, administrator, other_organization
):
    result = await import_users(
        warehouse, f"{administrator.email},A,{other_organization.site.code},"
    )

    assert result.problem_cells == [(2, "site_codes")]


async def test_account_of_another_organization_is_a_problem(
    warehouse, administrator, other_organization
):
    outsider = await other_organization.create_user()

    result = await import_users(warehouse, f"{outsider.email},Taken over,{warehouse.site.code},")

    assert result.problem_cells == [(2, "email")]


async def test_only_administrator_cannot_be_demoted(warehouse, administrator):
    result = await import_users(warehouse, f"{administrator.email},A User,,member")

    assert result.problem_cells == [(2, "role")]


async def test_role_can_pass_to_a_new_administrator(warehouse, administrator):
    successor = f"{create_unique_text('dana')}@example.com,Dana,,admin"

    result = await import_users(warehouse, f"{administrator.email},A User,,member", successor)

    assert result.counts == {"added": 1, "changed": 1}
