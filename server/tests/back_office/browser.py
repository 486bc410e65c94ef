"""An HTTP client that uses the back office as a browser does: with cookies and a CSRF token."""

import html
import re

import httpx2

from dev.logins import TEST_PASSWORD


class Browser(httpx2.AsyncClient):
    """Follows redirects, so a response is the page that the user ends on."""

    def __init__(self, app):
        super().__init__(
            transport=httpx2.ASGITransport(app), base_url="http://testserver", follow_redirects=True
        )
        self.account = None

    async def get_csrf_token(self):
        response = await self.get("/admin/forgot-password")
        return re.search(r'name="csrf-token" content="([^"]+)"', response.text)[1]

    async def submit_form(self, path, fields=None, **options):
        """Post `fields` as a form. `options` go to `post`: `files`, `follow_redirects`."""
        data = {"csrf_token": await self.get_csrf_token(), **(fields or {})}
        return await self.post(path, data=data, **options)

    async def sign_in(self, account, password=TEST_PASSWORD, path="/admin/sign-in"):
        self.account = account
        return await self.submit_form(path, {"email": account.email, "password": password})


def strip_tags(markup):
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", markup)).split())


def get_page_text(response):
    """Return the text of the page's main element, with white space collapsed."""
    return strip_tags(re.search(r"<main.*</main>", response.text, re.DOTALL)[0])


def get_field_error(response, field_name):
    """Return the error that is shown beside a field, or None."""
    pattern = rf'id="{field_name}-notes">\s*<p class="field-error">(.*?)</p>'
    match = re.search(pattern, response.text, re.DOTALL)
    return match and strip_tags(match[1])


def get_input_value(response, field_name):
    tag = re.search(rf'<input [^>]*name="{field_name}"[^>]*>', response.text)[0]
    return html.unescape(re.search(r'value="([^"]*)"', tag)[1])


def get_location(response):
    """Return the path of the page that the browser ended on."""
    return response.url.path
