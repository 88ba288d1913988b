from typing import Any

# ARQ passes this dictionary to every job as `ctx`. `ctx["resources"]` holds the `Resources`.
JobContext = dict[Any, Any]
