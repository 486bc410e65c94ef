"""Reads the forms of a page, and fills them in as a person would."""

from dataclasses import dataclass, field
from html.parser import HTMLParser

PLAUSIBLE_VALUES = {
    "date": "2027-01-20",
    "email": "budi@example.com",
    "number": "1",
    "numeric": "10000",
    "password": "a-long-enough-password",
    "tel": "0812-3456-7890",
    "time": "16:00",
}


@dataclass
class HtmlForm:
    method: str
    action: str
    values: dict[str, str] = field(default_factory=dict)
    # The `type` or `inputmode` of an input, or the tag of another control.
    kinds: dict[str, str] = field(default_factory=dict)


class FormParser(HTMLParser):
    def __init__(self, page_url):
        super().__init__()
        self.page_url, self.forms, self.select_name = page_url, [], None

    def handle_starttag(self, tag, attribute_pairs):
        attributes = dict(attribute_pairs)
        name, value = attributes.get("name"), attributes.get("value")
        if tag == "form":
            method = attributes.get("method", "get").upper()
            self.forms.append(HtmlForm(method, attributes.get("action", self.page_url)))
        elif tag == "select":
            self.select_name = name
            self.forms[-1].kinds[name] = tag
        elif tag == "option":
            self.choose_value(self.select_name, value, "selected" in attributes)
        elif tag in ("input", "textarea") and name not in (None, "csrf_token"):
            kind = attributes.get("inputmode") or attributes.get("type", tag)
            self.forms[-1].kinds[name] = kind
            value = value or ("" if kind == "hidden" else PLAUSIBLE_VALUES.get(kind, "Stretch"))
            self.choose_value(name, value, "checked" in attributes)

    def choose_value(self, name, value, is_preselected):
        if is_preselected or not self.forms[-1].values.get(name):
            self.forms[-1].values[name] = value


def parse_forms(markup, page_url):
    parser = FormParser(page_url)
    parser.feed(markup)
    return parser.forms
