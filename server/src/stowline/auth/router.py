from http import HTTPStatus

from fastapi import APIRouter, Depends, Request

from stowline.auth import codes, service, sessions
from stowline.auth.dependencies import BearerToken, CurrentUser, get_current_user
from stowline.auth.rate_limit import limit_sign_in_rate
from stowline.auth.schemas import CodeRequest, CodeVerification, SignInOptions, SignInResult, User
from stowline.database import DatabaseSession, get_session_factory
from stowline.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/options")
async def get_sign_in_options(settings: AppSettings) -> SignInOptions:
    return SignInOptions(is_sign_on_available=settings.oidc_issuer is not None)


@router.post("/code", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(limit_sign_in_rate)])
async def request_code(body: CodeRequest, request: Request, settings: AppSettings) -> None:
    await codes.send_sign_in_code(get_session_factory(request), email=body.email, settings=settings)


@router.post("/verify", dependencies=[Depends(limit_sign_in_rate)])
async def verify_code(
    body: CodeVerification, session: DatabaseSession, settings: AppSettings
) -> SignInResult:
    user = await codes.consume_sign_in_code(
        session, email=body.email, code=body.code, settings=settings
    )
    return await service.sign_in_user(session, user_id=user.id, settings=settings)


@router.get("/user")
async def get_user(actor: CurrentUser, session: DatabaseSession) -> User:
    return await service.describe_user(session, actor=actor)


@router.post(
    "/sign-out", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(get_current_user)]
)
async def sign_out(token: BearerToken, session: DatabaseSession, settings: AppSettings) -> None:
    await sessions.revoke_session(session, token=token, settings=settings)
