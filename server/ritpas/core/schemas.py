"""Base classes for request and response schemas: snake_case in Python, camelCase in JSON."""

from typing import Any, get_origin

from flask import request
from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class QueryModel(RequestModel):
    """A query string. A `list` field takes `types=fuel&types=charge` or `types=fuel,charge`."""

    @model_validator(mode="before")
    @classmethod
    def collect_list_parameters(cls, values: dict[str, Any]) -> dict[str, Any]:
        # APIFlask passes only the first value of each parameter.
        values = dict(values)
        for field in cls.model_fields.values():
            if field.alias in values and get_origin(field.annotation) is list:
                del values[field.alias]
                # An empty parameter leaves the field's default.
                if text := ",".join(filter(None, request.args.getlist(field.alias))):
                    values[field.alias] = text.split(",")
        return values


class ResponseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(ResponseModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None
    retry_after_seconds: int | None = None
