"""Dev entry point of the API: `uvicorn dev.main:app --host 127.0.0.1`."""

from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import create_dev_adapters
from dev.logs import omit_dev_routes_from_log
from dev.router import router
from dev.settings import DevSettings
from dev.socket_auth import SubprotocolBearerMiddleware
from forkmark.app import create_app

omit_dev_routes_from_log()
app = create_app(DevSettings(), create_dev_adapters())
app.include_router(router)
app.add_middleware(SubprotocolBearerMiddleware)
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
