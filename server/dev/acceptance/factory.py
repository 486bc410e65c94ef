"""Access to the row factory from a JSON request."""

from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends
from pydantic import AfterValidator
from pydantic.alias_generators import to_snake

from dev.factory import Factory, Values
from lentur.dependencies import AppRuntime


def convert_to_column_values(body: Values) -> Values:
    """Convert camelCase keys to snake_case, and parse the timestamps (keys that end in `At`)."""
    return {
        to_snake(key): datetime.fromisoformat(value) if key.endswith("At") else value
        for key, value in body.items()
    }


async def get_factory(runtime: AppRuntime) -> Factory:
    return Factory(runtime)


ColumnValues = Annotated[dict[str, Any], AfterValidator(convert_to_column_values)]
RowFactory = Annotated[Factory, Depends(get_factory)]
