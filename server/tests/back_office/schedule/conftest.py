import html
import re

import pytest

from tests.timetable.conftest import canggu, kemang, substitute, timetable, trainer

__all__ = ["canggu", "kemang", "substitute", "timetable", "trainer"]


@pytest.fixture
def class_fields(trainer):
    """The form of the `timetable` fixture's default class."""
    return {
        "title": "Deep Stretch",
        "type": "group",
        "trainer_id": trainer.id,
        "day": "2027-01-14",
        "start_time": "09:00",
        "duration_min": "60",
        "capacity": "10",
        "price": "150.000",
        "scope": "class",
    }


def get_hidden_fields(response):
    pairs = re.findall(r'<input type="hidden" name="([^"]+)" value="([^"]*)"', response.text)
    return {name: html.unescape(value) for name, value in pairs}


async def press_button(browser, response, label):
    """Submit a confirmation page with the button that shows `label`."""
    name, value = re.search(rf'name="([^"]+)" value="([^"]*)">{label}<', response.text).groups()
    return await browser.submit_form(
        str(response.url), {**get_hidden_fields(response), name: value}
    )
