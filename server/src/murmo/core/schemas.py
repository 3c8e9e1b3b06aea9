"""Base classes and field types of the API's JSON."""

from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from murmo.engines.languages import LANGUAGES

ItemT = TypeVar("ItemT")

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


RequestT = TypeVar("RequestT", bound=RequestModel)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def validate_language(code: str) -> str:
    if code not in LANGUAGES:
        raise ValueError("must be a language code listed by GET /languages")
    return code


LanguageCode = Annotated[str, AfterValidator(validate_language)]
PageSize = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
Counter = Annotated[int, Field(ge=0, le=2**31 - 1)]
"""A sequence or revision number, within the range of its database column."""
