"""Field types and base classes that every domain's schemas share."""

import re
from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints

MAX_NOTE_LENGTH = 1000

ItemT = TypeVar("ItemT")


# PostgreSQL can store neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\0\ud800-\udfff]")


def _reject_unstorable_characters(value: object) -> object:
    if isinstance(value, str) and UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise ValueError("The text contains a character that can’t be saved.")
    return value


_STORABLE = BeforeValidator(_reject_unstorable_characters)

# Every string that reaches PostgreSQL uses one of these types. A shorter limit is added with
# `Annotated[Name, Field(max_length=60)]`.
Text = Annotated[str, _STORABLE]
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1), _STORABLE]
Note = Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)]


class ResponseModel(BaseModel):
    """Built from a table model with `model_validate`. Fields have no defaults, so that the
    generated client types mark them as required."""

    model_config = ConfigDict(from_attributes=True)


class Collection(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
