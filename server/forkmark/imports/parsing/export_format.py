"""Forkmark's own JSON export. Each place is one row, whether it was saved, listed or both."""

from typing import Any
from uuid import UUID

from forkmark.exports.schemas import ExportDocument, ExportedList, ExportedPlace
from forkmark.imports.parsing.errors import UnreadableFileError, enforce_row_limit, locate_errors
from forkmark.imports.records import (
    ParsedFile,
    SourceList,
    SourceListItem,
    SourceRow,
    SourceTag,
    SourceVisit,
)
from forkmark.lists.models import ListVisibility


def parse_export(document: dict[str, Any]) -> ParsedFile:
    if document.get("format_version") != 1:
        raise UnreadableFileError(
            "This export comes from a version of Forkmark that we can’t read."
        )
    if isinstance(saved_places := document.get("saved_places"), list):
        enforce_row_limit(len(saved_places))
    with locate_errors("This Forkmark export is damaged"):
        parsed = _convert_export(ExportDocument.model_validate(document))
    enforce_row_limit(len(parsed.rows))
    return parsed


def _convert_export(export: ExportDocument) -> ParsedFile:
    tag_names = {tag.id: tag.name for tag in export.tags}
    rows: dict[UUID, SourceRow] = {}
    for saved_place in export.saved_places:
        rows[saved_place.place.id] = _create_row(
            saved_place.place,
            **saved_place.model_dump(
                include={"status", "note", "source_note", "created_at", "updated_at"}
            ),
            imported_texts=saved_place.imported_texts,
            visits=[SourceVisit(**visit.model_dump()) for visit in saved_place.visits],
            tag_names=[tag_names[tag_id] for tag_id in saved_place.tag_ids if tag_id in tag_names],
        )
    lists = [_convert_list(str(index), exported) for index, exported in enumerate(export.lists)]
    for source_list, exported in zip(lists, export.lists, strict=True):
        for position, item in enumerate(exported.items):
            if item.place.id not in rows:
                rows[item.place.id] = _create_row(item.place, status=None)
            rows[item.place.id].list_items.append(
                SourceListItem(
                    list_key=source_list.key, position=position, created_at=item.created_at
                )
            )
    tags = [SourceTag(exported_id=tag.id, **tag.model_dump(exclude={"id"})) for tag in export.tags]
    return ParsedFile(list(rows.values()), lists, tags)


def _create_row(place: ExportedPlace, **fields: Any) -> SourceRow:
    return SourceRow(exported_place_id=place.id, **place.model_dump(exclude={"id"}), **fields)


def _convert_list(key: str, exported: ExportedList) -> SourceList:
    """Someone else's list becomes a private copy."""
    keeps_visibility = exported.is_owned and exported.smart_rules is None
    return SourceList(
        key=key,
        visibility=exported.visibility if keeps_visibility else ListVisibility.PRIVATE,
        is_empty=not exported.items,
        **exported.model_dump(exclude={"visibility", "is_owned", "items"}),
    )
