"""Recognizes a file's format by its content, and unpacks archives."""

import codecs
import io
import json
import re
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import suppress
from pathlib import PurePosixPath

from forkmark.body_limit import MEGABYTE
from forkmark.imports.limits import MAX_JSON_CONTAINER_COUNT, MAX_ROW_COUNT, MAX_UNPACKED_BYTES
from forkmark.imports.parsing.csv_format import parse_csv
from forkmark.imports.parsing.errors import (
    UnknownFormatError,
    UnreadableFileError,
    enforce_row_limit,
    locate_errors,
    quote_value,
)
from forkmark.imports.parsing.export_format import parse_export
from forkmark.imports.parsing.geojson_format import parse_geojson
from forkmark.imports.records import ParsedFile, SourceRow
from forkmark.lists.service import MAX_LIST_COUNT

ZIP_SIGNATURE = b"PK\x03\x04"
READABLE_SUFFIXES = (".csv", ".json", ".geojson")
WORKBOOK_SUFFIXES = (".xls", ".xlsx", ".ods", ".numbers")
MAX_MEMBER_COUNT = 2 * MAX_LIST_COUNT
SAVE_AS_CSV_HINT = "In your spreadsheet app, save it as “CSV UTF-8”, and import that."
# Around text copied from a chat or a Markdown file. The group keeps the lines' numbers.
_CODE_FENCE = re.compile(rb"\s*```\w*([\r\n].*)```\s*", re.DOTALL)
_JSON_START = re.compile(rb"\s*\{")


def parse_file(file_name: str, content: bytes) -> ParsedFile:
    """Raises `UnreadableFileError`. CPU-bound: call it outside the event loop."""
    path = PurePosixPath(file_name)
    if path.suffix.lower() in WORKBOOK_SUFFIXES:
        raise UnreadableFileError(f"We can’t read this spreadsheet format. {SAVE_AS_CSV_HINT}")
    is_archive = content.startswith(ZIP_SIGNATURE)
    parsed = _parse_archive(content) if is_archive else _parse_document(path, content)
    if not parsed.rows:
        raise UnreadableFileError("We found no places in this file.")
    if len(parsed.lists) > MAX_LIST_COUNT:
        raise UnreadableFileError(f"This file has more than {MAX_LIST_COUNT} lists, the limit.")
    _copy_positions_by_google_id(parsed.rows)
    return parsed


def _parse_document(path: PurePosixPath, content: bytes) -> ParsedFile:
    """Works on bytes as long as it can: decoded text takes up to four times the memory."""
    content = content.removeprefix(codecs.BOM_UTF8)
    if fenced := _CODE_FENCE.fullmatch(content):
        content = fenced[1]
    if not content or content.isspace():
        return ParsedFile()
    is_json = _JSON_START.match(content) or path.suffix.lower() in (".json", ".geojson")
    with suppress(UnicodeDecodeError):
        if b"\0" not in content:
            return _parse_json(content) if is_json else parse_csv(path, content)
    raise UnreadableFileError(
        f"This file isn’t text in the UTF-8 encoding, so we can’t read it. {SAVE_AS_CSV_HINT}"
    )


def _parse_json(content: bytes) -> ParsedFile:
    # Parsed JSON takes many times its size, and an archive may hold a large unrelated file.
    if b'"features"' not in content and b'"forkmark"' not in content:
        raise UnknownFormatError
    if content.count(b"{") + content.count(b"[") > MAX_JSON_CONTAINER_COUNT:
        raise UnreadableFileError(
            f"This file holds too much data. The limit is {MAX_ROW_COUNT:,} places."
        )
    text = content.decode()
    try:
        document = json.loads(text)
    except json.JSONDecodeError as error:
        raise UnreadableFileError(
            f"This JSON file is damaged at line {error.lineno}. Please export it again."
        ) from None
    except (ValueError, RecursionError):
        raise UnknownFormatError from None
    match document:
        case {"format": "forkmark"}:
            return parse_export(document)
        case {"features": list(features)}:
            return parse_geojson(features)
    raise UnknownFormatError


def _parse_archive(content: bytes) -> ParsedFile:
    merged = ParsedFile()
    for path, member_content in _read_members(content):
        try:
            with locate_errors(f"In {quote_value(path.name)}"):
                parsed = _parse_document(path, member_content)
        except UnknownFormatError:
            merged.notices.append(f"We skipped {quote_value(path.name)}, which lists no places.")
            continue
        if _is_labeled_places_file(path, parsed):
            merged.notices.append(f"We skipped {quote_value(path.name)}, with your home and work.")
            continue
        merged.rows += parsed.rows
        merged.lists += parsed.lists
        merged.tags += parsed.tags
        merged.notices += parsed.notices
        enforce_row_limit(len(merged.rows))
    return merged


def _is_labeled_places_file(path: PurePosixPath, parsed: ParsedFile) -> bool:
    """Friends would see these addresses. The file's name is translated, but only it lacks dates."""
    is_takeout_json = path.parts[0] == "Takeout" and path.suffix == ".json"
    return is_takeout_json and bool(parsed.rows) and not any(row.created_at for row in parsed.rows)


def _read_members(content: bytes) -> Iterator[tuple[PurePosixPath, bytes]]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            for member in _list_readable_members(archive):
                with archive.open(member) as stream:
                    # The size bounds the output of a member that understates it.
                    yield PurePosixPath(member.filename), stream.read(member.file_size)
    except (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, ValueError):
        raise UnreadableFileError(
            "This zip file is damaged or has a password. Please download it again."
        ) from None


def _list_readable_members(archive: zipfile.ZipFile) -> list[zipfile.ZipInfo]:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
        raise UnreadableFileError(
            f"This zip file unpacks to more than {MAX_UNPACKED_BYTES // MEGABYTE} MB, which is "
            "the limit. In Takeout, select only “Saved” and “Maps (your places)”."
        )
    members = [
        member
        for member in archive.infolist()
        if member.filename.lower().endswith(READABLE_SUFFIXES)
        # macOS adds such a file of attributes for each member.
        and not PurePosixPath(member.filename).name.startswith("._")
    ]
    if len(members) > MAX_MEMBER_COUNT:
        raise UnreadableFileError(
            f"This zip holds more than {MAX_MEMBER_COUNT:,} files, the limit."
        )
    # `zipfile` does not bound the output of its other decompressors.
    if any(member.compress_type > zipfile.ZIP_DEFLATED for member in members):
        raise UnreadableFileError("We can’t unpack this kind of zip. Import the files inside it.")
    return members


def _copy_positions_by_google_id(rows: list[SourceRow]) -> None:
    """A Google list has no positions, but another file of the archive may locate the same place."""
    located_rows = {row.google_id: row for row in rows if row.google_id and row.position}
    for row in rows:
        if row.google_id and not row.position and (located := located_rows.get(row.google_id)):
            row.lat, row.lng = located.lat, located.lng
            row.address = row.address or located.address
