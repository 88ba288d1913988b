"""Snapshot responses: a user's whole set of one record type, rendered as JSON by PostgreSQL.

Building thousands of models in Python would block the event loop for every other request.
"""

import hashlib
from collections.abc import Awaitable, Callable, Iterable, Sequence
from importlib.metadata import version
from typing import Annotated, Any

from fastapi import Header, Response
from pydantic import BaseModel
from sqlalchemy import (
    ColumnElement,
    FunctionElement,
    Label,
    SQLColumnExpression,
    func,
    literal_column,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler

from forkmark.tables import Table

SERVER_VERSION = version("forkmark")

IfNoneMatch = Annotated[str | None, Header()]

# Pass as `responses=` to every snapshot route.
SNAPSHOT_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "The snapshot still has the ETag in If-None-Match."}
}


class JsonObject(FunctionElement[Any]):
    """A JSON object of labelled expressions: faster and more compact than `json_build_object`."""

    inherit_cache = True


@compiles(JsonObject)
def _compile_json_object(element: JsonObject, compiler: SQLCompiler, **options: Any) -> str:
    # Written as text, so that subqueries among the fields still correlate to the enclosing query.
    fields = ", ".join(
        f'{compiler.process(field, **options)} AS "{field.name}"' for field in element.clauses
    )
    return f"(SELECT to_json(fields) FROM (SELECT {fields}) AS fields)"


def build_json_object(
    schema: type[BaseModel], table: type[Table], **expressions: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """A JSON object with `schema`'s fields, each from `expressions` or else `table`'s column."""
    fields: list[Label[Any]] = [
        (expressions[name] if name in expressions else getattr(table, name)).label(name)
        for name in schema.model_fields
    ]
    return JsonObject(*fields)


def build_json_array(element: Any, *order: Any) -> ColumnElement[Any]:
    """An aggregate of `element` sorted by `order`, which is `[]` where there are no rows."""
    array = func.json_agg(aggregate_order_by(element, *order))
    return func.coalesce(array, literal_column("'[]'::json"))


def create_json_response(document: str, status_code: int = 200) -> Response:
    return Response(document, status_code, media_type="application/json")


def create_collection_response(documents: Iterable[str]) -> Response:
    return create_json_response('{"items":[' + ",".join(documents) + "]}")


async def create_snapshot_response(
    revision: str, if_none_match: str | None, read_items: Callable[[], Awaitable[Iterable[str]]]
) -> Response:
    """Answer 304 if the client holds `revision`, or else the JSON documents from `read_items`.

    The caller reads `revision` before the items, so that an ETag is never newer than its body.
    """
    etag = f'W/"{SERVER_VERSION}-{revision}"'
    if if_none_match == etag:
        response = Response(status_code=304)
    else:
        response = create_collection_response(await read_items())
    response.headers["ETag"] = etag
    return response


async def create_small_snapshot_response(
    documents: Sequence[str], if_none_match: str | None
) -> Response:
    """For a set that is cheap to read, whose digest can serve as its revision."""

    async def get_documents() -> Sequence[str]:
        return documents

    digest = hashlib.sha256("".join(documents).encode()).hexdigest()
    return await create_snapshot_response(digest, if_none_match, get_documents)
