import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from lentur.notifications.rendering import render_email
from lentur.restore.models import RestoreCode
from lentur.restore.tasks import delete_expired_restore_codes
from lentur.schemas import Language
from tests.booking_requests import get_refusal
from tests.card_requests import get_cards

pytestmark = pytest.mark.usefixtures("card")


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.mark.parametrize("language", Language)
async def test_email_holds_the_code(restorer, language):
    code = await restorer.request_code()
    [row] = await restorer.fetch_code_emails()

    assert row.email == "ana@example.com"
    assert code in render_email(row.kind, language, row.context, row.email).text


async def test_requesting_a_code_moves_nothing(api, restorer, new_client):
    await restorer.post_email()

    assert await get_cards(api, new_client) == []


async def test_email_is_trimmed_and_case_insensitive(restorer):
    code = await restorer.request_code(" Ana@Example.COM ")

    assert (await restorer.post_code(code)).json()["cardCount"] == 1


async def test_unknown_email_gets_the_same_responses(restorer):
    async def get_responses(email):
        responses = [await restorer.post_email(email)]
        responses += [await restorer.post_code(wrong_code, email) for _ in range(6)]
        return [(response.status_code, response.content) for response in responses]

    wrong_code = "000000"
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr("secrets.randbelow", lambda limit: 123456)
        assert await get_responses("nobody@example.com") == await get_responses(restorer.email)


async def test_unknown_email_gets_no_mail(restorer):
    await restorer.post_email("nobody@example.com")

    assert await restorer.fetch_code_emails() == []


async def test_right_code_is_accepted_after_four_wrong_ones(restorer):
    code = await restorer.request_code()
    for _ in range(4):
        assert get_refusal(await restorer.post_code(build_wrong_code(code))) == (409, "wrong_code")

    assert (await restorer.post_code(code)).status_code == 200


async def test_right_code_is_refused_after_five_wrong_ones(api, restorer, new_client):
    code = await restorer.request_code()
    for _ in range(5):
        await restorer.post_code(build_wrong_code(code))

    assert get_refusal(await restorer.post_code(code)) == (409, "too_many_attempts")
    assert await get_cards(api, new_client) == []


async def test_concurrent_wrong_codes_are_all_counted(restorer):
    code = await restorer.request_code()

    await asyncio.gather(*(restorer.post_code(build_wrong_code(code)) for _ in range(5)))

    assert get_refusal(await restorer.post_code(code)) == (409, "too_many_attempts")


async def test_new_code_has_new_attempts(restorer):
    code = await restorer.request_code()
    for _ in range(5):
        await restorer.post_code(build_wrong_code(code))

    assert (await restorer.restore_records()).status_code == 200


async def test_new_code_replaces_the_earlier_one(restorer, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))
    earlier_code = await restorer.request_code()

    await restorer.request_code()

    assert get_refusal(await restorer.post_code(earlier_code)) == (409, "wrong_code")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 409)])
async def test_code_lasts_ten_minutes(restorer, clock, minutes, expected_status):
    code = await restorer.request_code()

    clock.shift(timedelta(minutes=minutes))

    assert (await restorer.post_code(code)).status_code == expected_status


async def test_code_works_once_even_concurrently(restorer):
    code = await restorer.request_code()

    responses = await asyncio.gather(*(restorer.post_code(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_code_works_only_on_the_device_that_requested_it(restorer, factory):
    code = await restorer.request_code()

    response = await restorer.post_code(code, client=await factory.create_client())

    assert get_refusal(response) == (409, "code_expired")


async def test_code_works_only_for_its_email(restorer, factory):
    await factory.create_member_card(None, owner_email="budi@example.com")
    code = await restorer.request_code()

    assert get_refusal(await restorer.post_code(code, "budi@example.com")) == (409, "code_expired")


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "123456\n"])
async def test_malformed_code_is_invalid(restorer, code):
    assert get_refusal(await restorer.post_code(code)) == (422, "invalid_request")


async def test_email_gets_four_codes_an_hour_from_all_devices(restorer, factory):
    for _ in range(4):
        assert (await restorer.post_email()).status_code == 204

    restorer.client = await factory.create_client()

    assert get_refusal(await restorer.post_email()) == (429, "rate_limited")


async def test_address_is_limited_across_emails(restorer, runtime):
    runtime.settings.emailed_code_limit_per_address = "1/hour"
    await restorer.post_email("budi@example.com")

    assert get_refusal(await restorer.post_email()) == (429, "rate_limited")


async def test_expired_code_is_deleted_with_its_email(restorer, runtime, clock, fetch_rows):
    await restorer.post_email()

    clock.shift(timedelta(minutes=10))
    await delete_expired_restore_codes(runtime)

    assert await fetch_rows(select(RestoreCode)) == []
