"""The query parameter that the `search` macro submits."""

from typing import Annotated

from fastapi import Query

MAX_QUERY_LENGTH = 100

SearchQuery = Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)]
