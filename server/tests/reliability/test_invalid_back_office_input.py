"""Invalid values in each path, query and form field that the back office's pages offer."""

import base64
from datetime import date
from itertools import product
from urllib.parse import urlencode

import pytest
from fastapi.dependencies.utils import get_flat_params
from pydantic import TypeAdapter

from lentur.back_office.app import SESSION_COOKIE_NAME
from tests.back_office.browser import get_field_error
from tests.reliability.back_office_routes import BACK_OFFICE_ROUTES, PAGE_ROUTES
from tests.reliability.html_forms import parse_forms
from tests.reliability.routes import list_app_routes

UNSTORABLE_TEXTS = ["a\0b", "a\ud800b"]
HUGE_NUMBERS = ["9" * 30, "-" + "9" * 5000]
EXTREME_DATES = ["0001-01-01", "9999-12-31"]
INVALID_VALUES_BY_KIND = {
    "number": HUGE_NUMBERS,
    "numeric": HUGE_NUMBERS,
    "date": EXTREME_DATES,
    "time": ["24:61", "10:00+14:00"],
}
# Longer than any text field allows, and no valid choice.
OVERLONG_TEXT = "9" * 20_000


@pytest.fixture
async def forms(api, scenario):
    """Every form that posts, once for each action."""
    forms_by_action = {}
    for route in PAGE_ROUTES:
        request = route.build_request(scenario)
        response = await route.send_request(api, request)
        if response.headers["content-type"].startswith("text/html"):
            for form in parse_forms(response.text, route.build_url(request)):
                if form.method == "POST":
                    forms_by_action.setdefault(form.action, form)
    assert len(forms_by_action) > 40
    return forms_by_action.values()


async def submit_form(api, scenario, form, name, value):
    headers = {
        **scenario.headers_by_role["owner"],
        "Content-Type": "application/x-www-form-urlencoded",
    }
    content = urlencode(form.values | {name: value}, errors="surrogatepass")
    return await api.post(form.action, content=content, headers=headers)


def has_error_flash(response):
    """A form without a page of its own reports its error in the session cookie's flash message."""
    payload = response.cookies.get(SESSION_COOKIE_NAME, "").strip('"').partition(".")[0]
    return b'"danger"' in base64.b64decode(payload)


async def test_unstorable_text_in_any_field_is_refused(api, scenario, forms):
    for form in forms:
        for name, value in product(form.kinds, UNSTORABLE_TEXTS):
            response = await submit_form(api, scenario, form, name, value)

            assert response.status_code == 400, (form.action, name, ascii(value))


async def test_an_extreme_number_or_date_gets_an_error_beside_its_field(api, scenario, forms):
    for form in forms:
        for name, kind in form.kinds.items():
            for value in INVALID_VALUES_BY_KIND.get(kind, []):
                response = await submit_form(api, scenario, form, name, value)

                assert response.status_code == 422, (form.action, name, value[:30])
                assert get_field_error(response, name), (form.action, name, value[:30])


async def test_overlong_text_or_an_unlisted_choice_is_refused(api, scenario, forms):
    for form in forms:
        for name, kind in form.kinds.items():
            if kind not in ("hidden", "checkbox", "file", *INVALID_VALUES_BY_KIND):
                response = await submit_form(api, scenario, form, name, OVERLONG_TEXT)

                assert response.status_code == 422 or has_error_flash(response), (form.action, name)


async def test_an_extreme_value_in_a_hidden_field_or_checkbox_causes_no_500(api, scenario, forms):
    for form in forms:
        for name, kind in form.kinds.items():
            if kind in ("hidden", "checkbox"):
                for value in (HUGE_NUMBERS[0], scenario.values["ticket_code"] * 1000):
                    response = await submit_form(api, scenario, form, name, value)

                    assert not response.is_server_error, (form.action, name)


def list_invalid_query_values(parameter):
    if parameter.alias == "next":
        # Any other text is valid: sign-in ignores a `next` that is not a back office path.
        return UNSTORABLE_TEXTS
    is_date = "date" in str(TypeAdapter(parameter.field_info.annotation).json_schema())
    return [*UNSTORABLE_TEXTS, OVERLONG_TEXT, *(EXTREME_DATES if is_date else [])]


async def test_an_invalid_path_or_query_value_is_refused(api, shared_app, scenario):
    contexts, unrefused = list_app_routes(shared_app.routes), []
    for route in BACK_OFFICE_ROUTES:
        request = route.build_request(scenario)
        cases = [
            ("path", name, value)
            for name in request["path"]
            for value in (*UNSTORABLE_TEXTS, OVERLONG_TEXT)
        ]
        if dependant := getattr(contexts[route.name], "dependant", None):
            cases += [
                ("query", parameter.alias, value)
                for parameter in get_flat_params(dependant)
                if parameter.alias not in request["path"]
                for value in list_invalid_query_values(parameter)
            ]
        for location, name, value in cases:
            changed_request = request | {location: request[location] | {name: value}}
            response = await route.send_request(api, changed_request)
            if not response.is_client_error:
                unrefused.append((route.name, name, ascii(value[:12]), response.status_code))

    assert unrefused == []


@pytest.mark.parametrize("name", ["first_day", "last_day"])
@pytest.mark.parametrize("day", [date.min, date.max], ids=str)
async def test_an_extreme_report_day_is_refused(api, scenario, name, day):
    response = await api.get(
        "/admin/reports", params={name: str(day)}, headers=scenario.headers_by_role["owner"]
    )

    assert response.status_code == 422
