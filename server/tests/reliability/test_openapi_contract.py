"""Schemathesis against the committed OpenAPI file and a real process."""

import asyncio
from pathlib import Path

import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.reliability.api_routes import API_ROUTES
from tests.reliability.servers import open_api

SEED = 20270111
SETTINGS = settings(
    max_examples=12,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
SPECIFICATION_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = [
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
ROUTES_BY_NAME = {route.name: route for route in API_ROUTES}
# Random text never names a record, and is rarely a valid contact detail.
REAL_VALUE_SUFFIXES = ("Id", "name", "Names", "phone", "email", "services", "signature", "expires")


def insert_real_values(generated_values, valid_values):
    if isinstance(generated_values, dict) and valid_values:
        for name in generated_values.keys() & valid_values.keys():
            if name.endswith(REAL_VALUE_SUFFIXES):
                generated_values[name] = valid_values[name]


def check_operation(operation, request, base_url):
    """Send the valid request, then generated ones. Return the statuses of the responses."""
    statuses = set()
    has_input = request["path"] or request["query"] or request["body"]
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    headers = {name: value for name, value in request["header"].items() if name == "Authorization"}

    def send_case(case):
        response = case.call_and_validate(base_url=str(base_url), headers=headers, checks=CHECKS)
        # A server without a `ReceiptVerifier` answers a receipt with this declared 503.
        assert response.status_code < 500 or response.json()["code"] == "store_billing_unavailable"
        statuses.add(response.status_code)

    @seed(SEED)
    @SETTINGS
    @given(st.one_of([operation.as_strategy(mode) for mode in modes]), st.integers(0, 3))
    def send_generated_case(case, variant_index):
        # One case in four keeps its generated ids.
        if variant_index < 3:
            case.path_parameters = request["path"]
            insert_real_values(case.query, request["query"])
            insert_real_values(case.body, request["body"])
        send_case(case)

    body = {} if request["body"] is None else {"body": request["body"]}
    values = {"path_parameters": request["path"], "query": request["query"], **body}
    send_case(operation.Case(headers=request["header"], **values))
    send_generated_case()
    return statuses


async def test_every_response_is_declared_and_none_is_a_500(runtime, scenario):
    schema = schemathesis.openapi.from_path(SPECIFICATION_PATH)
    operations = [result.ok() for result in schema.get_all_operations()]
    # Signing out revokes the trainer's tokens, so it comes last.
    operations.sort(key=lambda operation: operation.path == "/auth/logout")

    async with open_api(runtime.settings) as api:
        for operation in operations:
            request = ROUTES_BY_NAME[operation.label].build_request(scenario)

            statuses = await asyncio.to_thread(check_operation, operation, request, api.base_url)

            # A success or a conflict has passed authentication, validation and ownership.
            assert statuses & {200, 201, 204, 409}, operation.label
