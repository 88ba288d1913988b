"""Release entry point of the API: `uvicorn forkmark.main:app`."""

import gc

from forkmark.adapters import create_release_adapters
from forkmark.app import create_app
from forkmark.config import load_settings
from forkmark.logs import configure_logging

configure_logging()
settings = load_settings()
app = create_app(settings, create_release_adapters(settings))

# Otherwise each full collection rescans the imported modules, and pauses every request for 0.1 s.
gc.freeze()
