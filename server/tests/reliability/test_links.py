import html
import re
from urllib.parse import urldefrag

from tests.reliability.back_office_routes import PAGE_ROUTES

LINK_PATTERN = re.compile(r'(?:href|src)="(/admin[^"]*)"')


async def test_every_link_of_the_back_office_leads_to_a_page_or_file(api, scenario):
    urls = set()
    for route in PAGE_ROUTES:
        response = await route.send_request(api, route.build_request(scenario, "owner"))
        urls.update(
            urldefrag(html.unescape(url)).url for url in LINK_PATTERN.findall(response.text)
        )

    headers = scenario.headers_by_role["owner"]
    statuses = {url: (await api.get(url, headers=headers)).status_code for url in urls}

    assert "/admin/schedule" in statuses
    assert {url: status for url, status in statuses.items() if status != 200} == {}
