from datetime import UTC, date

import pytest

from lentur.bookings.models import BookingStatus
from lentur.notifications.rendering import render_push
from lentur.schedule.announcements import build_class_context
from lentur.schedule.errors import ClassEndedError
from lentur.schemas import Language
from lentur.timetable.announcements import TrainerNotice
from lentur.timetable.impact import ConfirmationRequiredError
from lentur.timetable.locking import Scope
from tests.timetable.conftest import MONDAY, THURSDAY


async def test_cancelled_class_cancels_its_bookings(timetable, factory, reload_row):
    class_session = await timetable.create_class()
    booking = await factory.create_booking(class_session.id)

    await timetable.cancel_classes(class_session, client_count=1)

    assert (await reload_row(booking)).status is BookingStatus.CANCELLED


async def test_cancelling_twice_returns_credits_once(timetable, factory, client, reload_row):
    class_session = await timetable.create_class()
    card = await factory.create_member_card(client.device.id)
    await factory.create_booking(class_session.id, client.device, member_card_id=card.id)

    await timetable.cancel_classes(class_session, client_count=1)
    await timetable.cancel_classes(class_session, client_count=1)

    assert (await reload_row(card)).credits_left == 5


async def test_confirmation_is_stale_after_another_booking(timetable, factory):
    class_session = await timetable.create_class()
    await factory.create_booking(class_session.id)
    await factory.create_booking(class_session.id)

    with pytest.raises(ConfirmationRequiredError):
        await timetable.cancel_classes(class_session, client_count=1)


async def test_cancelling_one_weekday_leaves_the_other(timetable):
    classes = await timetable.create_series([MONDAY, THURSDAY], date(2027, 1, 25))

    await timetable.cancel_classes(classes[0], Scope.WEEKDAY)

    assert await timetable.list_scheduled_days() == ["Mon 18 Jan", "Mon 25 Jan"]


async def test_cancelling_a_series_leaves_earlier_classes(timetable):
    classes = await timetable.create_series([MONDAY, THURSDAY])

    await timetable.cancel_classes(classes[2], Scope.SERIES)

    assert await timetable.list_scheduled_days() == ["Thu 14 Jan", "Mon 18 Jan"]


async def test_cancelled_series_sends_its_trainer_one_push(timetable, list_notifications):
    classes = await timetable.create_series()

    await timetable.cancel_classes(classes[0], Scope.SERIES)

    [push] = await list_notifications("trainer_classes_cancelled")
    assert push.context["class_count"] == len(classes)


async def test_ended_class_cannot_be_cancelled(timetable, clock):
    class_session = await timetable.create_class()
    clock.move_to(class_session.ends_at.astimezone(UTC))

    with pytest.raises(ClassEndedError):
        await timetable.cancel_classes(class_session)


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("notice", TrainerNotice)
@pytest.mark.parametrize("class_count", [1, 4])
async def test_trainer_push_names_the_class_in_studio_time(
    timetable, notice, language, class_count
):
    context = {**build_class_context(await timetable.create_class()), "class_count": class_count}

    _, body = render_push(notice, language, context)

    expected_time = "09.00" if language is Language.INDONESIAN else "09:00"
    assert f"14 Jan, {expected_time} WITA" in body
