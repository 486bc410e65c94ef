from tests.reliability.api_routes import API_ROUTES
from tests.reliability.back_office_routes import BACK_OFFICE_ROUTES
from tests.reliability.growth import add_rows
from tests.statements import record_statements

# Each studio has its own today, which is read separately. `add_rows` adds one studio.
TODAY_PAGE = "GET /admin/"
TODAY_QUERY_COUNT_PER_STUDIO = 4
READ_ROUTES = [route for route in API_ROUTES + BACK_OFFICE_ROUTES if "GET" in route.methods]


async def count_queries(api, runtime, scenario):
    query_counts = {}
    for route in READ_ROUTES:
        with record_statements(runtime) as statements:
            response = await route.send_request(api, route.build_request(scenario))
        assert response.status_code == 200, route.name
        query_counts[route.name] = len(statements)
    return query_counts


async def test_no_page_or_list_runs_more_queries_for_more_rows(api, shared_app, runtime, scenario):
    await add_rows(shared_app, api, scenario)
    initial_counts = await count_queries(api, runtime, scenario)

    await add_rows(shared_app, api, scenario)

    assert initial_counts["GET /bookings"] > 0
    assert await count_queries(api, runtime, scenario) == initial_counts | {
        TODAY_PAGE: initial_counts[TODAY_PAGE] + TODAY_QUERY_COUNT_PER_STUDIO
    }
