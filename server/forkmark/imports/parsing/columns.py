"""Recognizes the columns of a CSV file by their headers."""

import re
from collections.abc import Sequence
from enum import StrEnum, auto

from forkmark.places.search.folding import split_words

MAX_HEADER_LENGTH = 60


class Column(StrEnum):
    TITLE = auto()
    NAME = auto()
    NOTE = auto()
    COMMENT = auto()
    SOURCE = auto()
    IMPORTED_TEXT = auto()
    URL = auto()
    TAGS = auto()
    ADDRESS = auto()
    CITY = auto()
    COUNTRY_CODE = auto()
    LATITUDE = auto()
    LONGITUDE = auto()
    CATEGORY = auto()
    STATUS = auto()
    RATING = auto()
    OUT_OF = auto()
    VISITED = auto()
    SAVED = auto()


_HEADERS = {
    Column.TITLE: "title titel titre titulo titolo tytul otsikko tittel "
    "название タイトル 标题 標題 제목",
    Column.NAME: "name placename place restaurant restaurantname venue nom nombre nome naam nimi "
    "namn navn nazwa 名前 店名",
    Column.NOTE: "note notes notiz notizen nota notas notitie notatka muistiinpano anteckning "
    "заметка メモ usercomment description",
    Column.COMMENT: "comment comments kommentar commentaire comentario commento opmerking "
    "kommentti komentarz комментарий コメント review",
    Column.SOURCE: "source sourcenote recommendedby",
    Column.IMPORTED_TEXT: "importedtext",
    Column.URL: "url link googlemapsurl itemcontenturl website",
    Column.TAGS: "tags tag labels etiquetas tagi tunnisteet タグ",
    Column.ADDRESS: "address streetaddress street adresse direccion indirizzo adres osoite 住所",
    Column.CITY: "city town stadt ort ville ciudad cidade citta stad kaupunki",
    Column.COUNTRY_CODE: "countrycode",
    Column.LATITUDE: "lat latitude",
    Column.LONGITUDE: "lng lon long longitude",
    Column.CATEGORY: "category type cuisine icon",
    Column.STATUS: "status",
    Column.RATING: "rating myrating stars score bewertung",
    Column.OUT_OF: "outof",
    Column.VISITED: "visited visitedon visitdate datevisited lastvisit lastvisited lastvisitedon "
    "date datum fecha besucht",
    Column.SAVED: "added dateadded saved savedat savedatutc created createdat",
}
_GOOGLE_LIST_COLUMNS = (Column.TITLE, Column.NOTE, Column.URL, Column.TAGS, Column.COMMENT)
# A remark such as the "(1–10)" of "Rating (1–10)".
_REMARK = re.compile(r"[(\[].*|(out of |/ ?|[01] ?[-–] ?)(5|10)$")


def _fold_header(header: str) -> str:
    return "".join(split_words(_REMARK.sub("", header[:MAX_HEADER_LENGTH])))


_COLUMN_BY_HEADER = {
    _fold_header(header): column
    for column, headers in _HEADERS.items()
    for header in headers.split()
}


def find_columns(cells: Sequence[str]) -> dict[Column, int]:
    """The index of each known column. Empty unless `cells` is a header with a column of names."""
    headers = list(map(_fold_header, cells))
    columns: dict[Column, int] = {}
    for index, header in enumerate(headers):
        if column := _COLUMN_BY_HEADER.get(header):
            columns.setdefault(column, index)
    # Google translates its headers, except for "URL", and never reorders them.
    is_google_header = columns.get(Column.URL) == 2 and len(headers) <= len(_GOOGLE_LIST_COLUMNS)
    if is_google_header and Column.NAME not in columns:
        for index, column in enumerate(_GOOGLE_LIST_COLUMNS[: len(headers)]):
            if headers[index] and index not in columns.values():
                columns.setdefault(column, index)
    return columns if columns.keys() & {Column.NAME, Column.TITLE} else {}
