"""The Jinja2 environment of notifications.

`templates/<language>/<kind>.jinja` sets plain-text variables. Only the HTML layout escapes.
"""

from collections.abc import Mapping
from datetime import datetime
from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined, pass_context, select_autoescape
from jinja2.environment import TemplateModule
from jinja2.runtime import Context

from lentur import formatting
from lentur.schemas import Language


def parse_local_time(context: Context, timestamp: str) -> tuple[datetime, ZoneInfo]:
    zone = ZoneInfo(context["timezone"])
    return datetime.fromisoformat(timestamp).astimezone(zone), zone


@pass_context
def format_local_datetime(context: Context, timestamp: str) -> str:
    return formatting.format_datetime(*parse_local_time(context, timestamp), context["language"])


@pass_context
def format_local_date(context: Context, timestamp: str) -> str:
    moment, _ = parse_local_time(context, timestamp)
    return formatting.format_date(moment.date(), context["language"])


@pass_context
def format_local_time(context: Context, timestamp: str) -> str:
    return formatting.format_time(*parse_local_time(context, timestamp), context["language"])


environment = Environment(
    loader=PackageLoader("lentur.notifications"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
environment.filters.update(
    datetime=format_local_datetime,
    date=format_local_date,
    time=format_local_time,
    rupiah=formatting.format_rupiah,
    phone=formatting.format_phone,
)


def evaluate_template(
    kind: str, language: Language, context: Mapping[str, object]
) -> TemplateModule:
    template = environment.get_template(f"{language}/{kind}.jinja")
    return template.make_module({**context, "language": language})
