"""Assembles the API from the domains' routers."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from forkmark.access_log import AccessLogMiddleware
from forkmark.account_deletion.router import router as account_deletion_router
from forkmark.activity.router import router as activity_router
from forkmark.adapters import Adapters
from forkmark.app_config.router import router as app_config_router
from forkmark.app_links.router import router as app_links_router
from forkmark.apple_sign_in.router import router as apple_sign_in_router
from forkmark.auth.router import router as auth_router
from forkmark.body_limit import MEGABYTE, BodyLimitMessageMiddleware
from forkmark.cache_control import NoStoreMiddleware
from forkmark.config import Settings
from forkmark.entitlements.router import router as entitlements_router
from forkmark.error_handlers import add_error_handlers
from forkmark.errors import ErrorResponse
from forkmark.exports.router import router as exports_router
from forkmark.friends.invitation_page import router as invitation_router
from forkmark.friends.router import router as friends_router
from forkmark.friends.saves_router import router as friend_saves_router
from forkmark.health.router import router as health_router
from forkmark.imports.router import router as imports_router
from forkmark.lists.router import router as lists_router
from forkmark.moderation.router import router as moderation_router
from forkmark.notification_settings.router import router as notification_settings_router
from forkmark.notifications.router import router as notifications_router
from forkmark.places.router import router as places_router
from forkmark.places.snapshot_router import router as custom_places_router
from forkmark.push.router import router as push_router
from forkmark.realtime.router import router as realtime_router
from forkmark.recommendations.router import router as recommendations_router
from forkmark.reminders.router import router as reminders_router
from forkmark.replaced_texts.router import router as replaced_texts_router
from forkmark.resources import create_resources
from forkmark.saved_places.router import router as saved_places_router
from forkmark.sync.idempotency import AlreadyAppliedError, answer_repeated_write
from forkmark.tags.router import router as tags_router
from forkmark.users.router import router as users_router

ROUTERS = [
    places_router,
    custom_places_router,
    app_config_router,
    auth_router,
    apple_sign_in_router,
    app_links_router,
    health_router,
    users_router,
    recommendations_router,
    account_deletion_router,
    saved_places_router,
    replaced_texts_router,
    tags_router,
    lists_router,
    friends_router,
    friend_saves_router,
    invitation_router,
    activity_router,
    notifications_router,
    notification_settings_router,
    push_router,
    reminders_router,
    moderation_router,
    realtime_router,
    entitlements_router,
    exports_router,
    imports_router,
]


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.resources.close()


def create_api() -> FastAPI:
    """The routes without their resources, which is enough to produce the OpenAPI document."""
    api = FastAPI(
        title="Forkmark",
        version=version("forkmark"),
        docs=None,
        lifespan=_manage_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried."},
        },
    )
    for router in ROUTERS:
        api.include_router(router)
    add_error_handlers(api)
    api.add_exception_handler(AlreadyAppliedError, answer_repeated_write)
    api.add_middleware(GZipMiddleware, minimum_size=16_384, compresslevel=1)
    # `FastAPI(max_body_size=...)` would answer from outside the middleware that formats the 413.
    api.add_middleware(RequestBodyLimitMiddleware, max_body_size=MEGABYTE)
    api.add_middleware(BodyLimitMessageMiddleware)
    api.add_middleware(NoStoreMiddleware)
    api.add_middleware(AccessLogMiddleware)
    return api


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_api()
    app.state.resources = create_resources(settings, adapters)
    return app
