from forkmark.body_limit import MEGABYTE

MAX_FILE_BYTES = 20 * MEGABYTE
MAX_UNPACKED_BYTES = 100 * MEGABYTE
MAX_ROW_COUNT = 10_000
# For one place, beyond its notes. The CSV export puts it in one cell, and Excel's holds 32,767.
MAX_IMPORTED_TEXT_LENGTH = 30_000
