from forkmark.body_limit import MEGABYTE

MAX_FILE_BYTES = 20 * MEGABYTE
MAX_UNPACKED_BYTES = 100 * MEGABYTE
MAX_ROW_COUNT = 10_000
# For one place, beyond its notes. The CSV export puts it in one cell, and Excel's holds 32,767.
MAX_IMPORTED_TEXT_LENGTH = 30_000
# These two stop the parsing of a file that is far over the row limit, or mostly empty rows.
MAX_CSV_LINE_COUNT = 2_000_000
MAX_JSON_CONTAINER_COUNT = 1_000_000
