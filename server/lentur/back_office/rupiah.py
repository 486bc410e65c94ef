"""Amounts as people type them."""

import re

CURRENCY_PREFIX = re.compile(r"^(rp\.?|idr) ?", re.IGNORECASE)
# Plain digits or groups of three with one kind of separator, then an optional ",-".
WHOLE_AMOUNT = re.compile(r"(?P<digits>[0-9]+|[1-9][0-9]{0,2}([., ])[0-9]{3}(\2[0-9]{3})*)(,-)?")
# Zero cents count only after a group, since 150.00 may be 150.000 with a digit missing.
ZERO_CENTS = re.compile(r"(?<=\.[0-9]{3}),00$|(?<=,[0-9]{3})\.00$")


def parse_rupiah(text: str) -> int | None:
    """Return the whole rupiah in `text`, or None if it is not an amount or is ambiguous."""
    match = WHOLE_AMOUNT.fullmatch(ZERO_CENTS.sub("", CURRENCY_PREFIX.sub("", text)))
    return int(re.sub(r"[., ]", "", match["digits"])) if match else None
