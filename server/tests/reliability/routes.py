"""The row type of the route tables, and the routes that the app really has."""

import json
import re
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from fastapi.routing import iter_route_contexts

from lentur.tokens import generate_id
from tests.auth.support import build_bearer_headers

# Refused roles come first, so that an allowed request cannot change what they are refused.
ROLES = (
    "anonymous",
    "disabled_trainer",
    "other_client",
    "other_trainer",
    "client",
    "trainer",
    "front_desk",
    "owner",
)
ALLOWED = "allowed"


def resolve_placeholders(template, values):
    """Replace each `$name` string within `template` by `values[name]`."""
    if isinstance(template, dict):
        return {key: resolve_placeholders(value, values) for key, value in template.items()}
    if isinstance(template, list):
        return [resolve_placeholders(value, values) for value in template]
    if isinstance(template, str) and template.startswith("$"):
        return values[template[1:]]
    return template


@dataclass(frozen=True)
class Route:
    """A route, the outcome for each role, and a valid request that sets every parameter."""

    # The methods and the path, such as "GET,POST /admin/sign-in".
    name: str
    access: dict[str, object]
    # A path parameter that is absent here is the scenario's value of the same name.
    path: dict[str, object] = field(default_factory=dict)
    query: dict[str, object] = field(default_factory=dict)
    body: dict[str, object] | None = None
    has_idempotency_key: bool = False
    takes_refresh_token: bool = False

    @property
    def methods(self):
        return self.name.split()[0].split(",")

    @property
    def path_template(self):
        return self.name.split()[1]

    @property
    def allowed_role(self):
        """The role that owns the scenario's records, among those that are allowed."""
        roles = ("owner", "client", "trainer")
        return next(role for role in roles if self.access[role] == ALLOWED)

    def build_request(self, scenario, role=None):
        """Return the `path`, `query`, `header` and `body` values of the valid request."""
        role = role or self.allowed_role
        headers = dict(scenario.headers_by_role[role])
        if self.has_idempotency_key:
            headers["Idempotency-Key"] = generate_id()
        if self.takes_refresh_token and role in scenario.refresh_tokens_by_role:
            headers |= build_bearer_headers(scenario.refresh_tokens_by_role[role])
        path = {name: f"${name}" for name in re.findall(r"\{(\w+)\}", self.path_template)}
        template = {"path": path | self.path, "query": self.query, "body": self.body}
        return {**resolve_placeholders(template, scenario.values), "header": headers}

    def build_url(self, request):
        path = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in request["path"].items()
        }
        query = urlencode(request["query"], errors="surrogatepass")
        return f"{self.path_template.format(**path)}?{query}".removesuffix("?")

    async def send_request(self, api, request, method=None):
        """The API takes `body` as JSON, and the back office as a form."""
        body = request["body"]
        if self.path_template.startswith("/admin"):
            content_type, content = "application/x-www-form-urlencoded", urlencode(body or {})
        else:
            content_type, content = "application/json", body and json.dumps(body)
        headers = {"Content-Type": content_type, **request["header"]}
        return await api.request(
            method or self.methods[0],
            self.build_url(request),
            headers={name: value.encode(errors="surrogatepass") for name, value in headers.items()},
            content=content,
        )


def get_route_name(route):
    return route.name


def list_app_routes(routes, prefix=""):
    """Return each route by its `Route.name`. WS is a WebSocket, and a file mount is a GET."""
    contexts_by_name = {}
    for context in iter_route_contexts(routes):
        path = prefix + context.path
        if hasattr(context, "routes"):
            contexts_by_name |= list_app_routes(context.routes, path) or {
                f"GET {path}/{{file_name}}": context
            }
        else:
            contexts_by_name[f"{','.join(sorted(context.methods or ['WS']))} {path}"] = context
    return contexts_by_name
