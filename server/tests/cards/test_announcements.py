import pytest
from sqlalchemy import select

from lentur.after_commit import LiveEvent, LiveTopic
from lentur.cards.announcements import send_expiry_reminder
from lentur.notifications.models import Notification
from lentur.notifications.rendering import render_email, render_push
from lentur.schemas import Language
from tests.card_requests import build_receipt, buy_card

LAST_DAYS = [(Language.ENGLISH, "10 February 2027"), (Language.INDONESIAN, "10 Februari 2027")]


@pytest.mark.usefixtures("store")
@pytest.mark.parametrize(("language", "last_day"), LAST_DAYS)
async def test_receipt_states_the_price_and_the_last_day(
    api, client, product, list_notifications, language, last_day
):
    await buy_card(api, client, product, receipt=build_receipt(product))
    [row] = await list_notifications("card_activated", channel="email")

    text = render_email(row.kind, language, row.context, row.email).text

    assert "Rp 650.000" in text
    assert last_day in text


@pytest.mark.parametrize(("language", "last_day"), LAST_DAYS)
async def test_reminder_states_the_last_day(card, runtime, fetch_rows, language, last_day):
    async with runtime.open_transaction() as session:
        send_expiry_reminder(session, card)
    [row] = await fetch_rows(select(Notification).filter_by(channel="email"))

    assert last_day in render_email(row.kind, language, row.context, row.email).subject
    _, push_body = render_push(row.kind, language, row.context)
    assert last_day in push_body


@pytest.mark.parametrize("language", Language)
def test_decline_names_the_card(language):
    _, body = render_push("card_payment_declined", language, {"card_name": "Flex 5"})

    assert "Flex 5" in body


@pytest.mark.usefixtures("store")
@pytest.mark.parametrize("mode", ["approve", "decline"])
async def test_result_of_a_payment_is_a_live_event(
    api, client, product, runtime, monkeypatch, mode
):
    events = []

    async def record_events(effects):
        events.extend(effects.live_events)

    monkeypatch.setattr(runtime.dispatcher, "dispatch_effects", record_events)

    await buy_card(api, client, product, receipt=build_receipt(product, mode))

    # One for the pending card, and one for the result.
    assert events == [LiveEvent(client.device.id, LiveTopic.CARDS)] * 2
