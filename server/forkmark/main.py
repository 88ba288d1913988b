"""Release entry point of the API: `uvicorn forkmark.main:app`."""

from forkmark.adapters import create_release_adapters
from forkmark.app import create_app
from forkmark.config import Settings

settings = Settings()
app = create_app(settings, create_release_adapters(settings))
