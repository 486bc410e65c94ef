"""The responses that the member card views share."""

from fastapi import Response

from lentur.back_office.pages import AdminPageContext
from lentur.cards.credits import CARD_ZONE, get_last_valid_time, is_erased


async def render_card_page(page: AdminPageContext, name: str, **context: object) -> Response:
    return await page.render(
        f"member_cards/{name}.html",
        card_zone=CARD_ZONE,
        get_last_valid_time=get_last_valid_time,
        is_erased=is_erased,
        **context,
    )


def redirect_to_card(page: AdminPageContext, card_id: str, message: str | None = None) -> Response:
    return page.redirect(f"/admin/member-cards/{card_id}", message)
