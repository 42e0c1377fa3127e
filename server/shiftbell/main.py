import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from shiftbell.administration.router import router as administration_router
from shiftbell.approvals.router import router as approvals_router
from shiftbell.auth.router import router as auth_router
from shiftbell.checklists.router import router as checklists_router
from shiftbell.core.body_limit import BodyLimitMiddleware
from shiftbell.core.database import create_engine
from shiftbell.core.error_handlers import ERROR_RESPONSES, JsonErrorApi, install_error_handlers
from shiftbell.core.json_logging import configure_logging
from shiftbell.core.request_logging import RequestLoggingMiddleware
from shiftbell.core.router import router as health_router
from shiftbell.core.settings import Settings, load_settings
from shiftbell.core.time_provider import TimeProvider, get_system_time
from shiftbell.dashboard.router import router as dashboard_router
from shiftbell.inventory.importing.tables import MAX_FILE_MEGABYTES
from shiftbell.inventory.router import router as inventory_router
from shiftbell.kiosk.router import router as kiosk_router
from shiftbell.notifications.router import router as notifications_router
from shiftbell.photos.encoding import MAX_PHOTO_MEGABYTES
from shiftbell.photos.router import router as photos_router
from shiftbell.posts.router import router as posts_router
from shiftbell.realtime.hub import EventHub
from shiftbell.realtime.router import router as realtime_router
from shiftbell.reports.router import router as reports_router
from shiftbell.roster.router import router as roster_router
from shiftbell.sops.router import router as sops_router
from shiftbell.team.router import router as team_router
from shiftbell.time_clock.router import router as time_clock_router
from shiftbell.timesheets.router import router as timesheets_router
from shiftbell.venues.router import router as venues_router
from shiftbell.waste.router import router as waste_router

GC_ALLOCATION_THRESHOLD = 20_000

ROUTERS = (
    health_router,
    time_clock_router,
    inventory_router,
    dashboard_router,
    timesheets_router,
    checklists_router,
    roster_router,
    waste_router,
    auth_router,
    venues_router,
    team_router,
    approvals_router,
    notifications_router,
    realtime_router,
    photos_router,
    sops_router,
    posts_router,
    kiosk_router,
    reports_router,
    administration_router,
)
UPLOAD_MEGABYTES_BY_ROUTE = {
    "upload_photo": MAX_PHOTO_MEGABYTES,
    "import_items": MAX_FILE_MEGABYTES,
}


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Objects created at import never become garbage; freezing them shortens full collections.
    gc.freeze()
    # With the default of 700 allocations, one long list triggers dozens of collections.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    async with app.state.event_hub.run_listener():
        yield
    await app.state.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes and error handlers alone, which is all that the OpenAPI export needs."""
    app = JsonErrorApi(
        title="Shiftbell",
        version="0.6.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses=ERROR_RESPONSES,
        # The interactive pages load scripts from a third party.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    install_error_handlers(app)
    return app


def create_app(
    settings: Settings | None = None, time_provider: TimeProvider = get_system_time
) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging(settings.log_level)

    app = create_api()
    app.state.settings = settings
    app.state.time_provider = time_provider
    app.state.engine = create_engine(settings)
    app.state.event_hub = EventHub(settings.database_url)

    app.add_middleware(BodyLimitMiddleware, upload_megabytes_by_route=UPLOAD_MEGABYTES_BY_ROUTE)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=1)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Content-Disposition", "Retry-After"],
        )
    app.add_middleware(RequestLoggingMiddleware)
    return app
