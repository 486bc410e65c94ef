"""One-time messages, kept in the session cookie until the next page is rendered."""

from typing import Literal

from fastapi import Request

FLASH_KEY = "flash"
# A cookie holds 4 kB, and a browser drops a larger one.
MAX_FLASH_LENGTH = 300

Tone = Literal["success", "warning", "danger"]


def set_flash(request: Request, text: str, tone: Tone = "success") -> None:
    request.session[FLASH_KEY] = {"text": text[:MAX_FLASH_LENGTH], "tone": tone}


def pop_flash(request: Request) -> dict[str, str] | None:
    flash: dict[str, str] | None = request.session.pop(FLASH_KEY, None)
    return flash
