"""Dates, times and amounts as people read them, for notifications and the back office."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

import phonenumbers
from babel import dates, numbers

from lentur.schemas import Language

TIME_FORMATS = {Language.ENGLISH: "%H:%M %Z", Language.INDONESIAN: "%H.%M %Z"}


def format_rupiah(amount: int) -> str:
    """Return "Rp 150.000", in every language."""
    sign = "-" if amount < 0 else ""
    return f"{sign}Rp {numbers.format_decimal(abs(amount), locale=Language.INDONESIAN)}"


def format_date(day: date, language: Language = Language.ENGLISH) -> str:
    """Return "11 January 2027"."""
    return dates.format_date(day, "d MMMM y", language)


def format_day(day: date, language: Language = Language.ENGLISH) -> str:
    """Return "Mon 11 Jan"."""
    return dates.format_date(day, "EEE d MMM", language)


def format_time(moment: datetime, zone: ZoneInfo, language: Language = Language.ENGLISH) -> str:
    """Return "09:00 WITA". Babel has no English abbreviations for Indonesia's timezones."""
    return moment.astimezone(zone).strftime(TIME_FORMATS[language])


def format_datetime(moment: datetime, zone: ZoneInfo, language: Language = Language.ENGLISH) -> str:
    """Return "Mon 11 Jan, 09:00 WITA"."""
    day = moment.astimezone(zone).date()
    return f"{format_day(day, language)}, {format_time(moment, zone, language)}"


def format_phone(e164_number: str) -> str:
    """Return "+62 812-3456-7890"."""
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
