"""Matching a row's contact details against what an admin types into a search box."""

import re
from dataclasses import dataclass

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_

from lentur.contact import PHONE_DIGITS, PHONE_SEPARATORS, parse_phone

# The trigram indexes find a shorter text only at the start of a word.
MIN_SUBSTRING_LENGTH = 3


def escape_wildcards(text: str) -> str:
    return re.sub(r"[\\%_]", r"\\\g<0>", text)


@dataclass(frozen=True)
class SearchColumns:
    name: SQLColumnExpression[str]
    phone: SQLColumnExpression[str | None]
    email: SQLColumnExpression[str | None]
    # An identifier that must be typed in full.
    code: SQLColumnExpression[str]

    def match_name_word(self, word: str) -> ColumnElement[bool]:
        pattern = escape_wildcards(word)
        if len(word) >= MIN_SUBSTRING_LENGTH:
            return self.name.ilike(f"%{pattern}%")
        return self.name.ilike(f"{pattern}%") | self.name.ilike(f"% {pattern}%")

    def match_query(self, query: str) -> ColumnElement[bool]:
        """`query` is a non-empty result of `clean_text`."""
        if phone := parse_phone(query):
            # An incomplete number can be valid too, so this is a prefix match.
            return self.phone.like(f"{phone}%")
        conditions = [self.code == query, and_(*map(self.match_name_word, query.split()))]
        if len(query) >= MIN_SUBSTRING_LENGTH:
            conditions.append(self.email.ilike(f"%{escape_wildcards(query)}%"))
        digits = PHONE_SEPARATORS.sub("", query)
        # Stored numbers have a country code in place of the leading zero.
        significant_digits = digits.lstrip("+0")
        if PHONE_DIGITS.fullmatch(digits) and len(significant_digits) >= MIN_SUBSTRING_LENGTH:
            conditions.append(self.phone.like(f"%{significant_digits}%"))
        return or_(*conditions)
