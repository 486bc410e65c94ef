"""Routes that show what the fake senders sent."""

from pathlib import Path

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates

from dev.fake_senders import MessageLog, SentMail, SentPush
from lentur.dependencies import AppRuntime

router = APIRouter(prefix="/dev", include_in_schema=False)
templates = Jinja2Templates(directory=Path(__file__).parent / "templates")


@router.get("/pushes")
async def list_pushes(runtime: AppRuntime, token: str, after: int = 0) -> list[SentPush]:
    pushes = await MessageLog(runtime.settings, runtime.redis, SentPush).list_messages()
    return [push for push in pushes if push.token == token and push.id > after]


@router.get("/mail.json")
async def list_mail(runtime: AppRuntime, to: str | None = None) -> list[SentMail]:
    messages = await MessageLog(runtime.settings, runtime.redis, SentMail).list_messages()
    return [message for message in messages if to is None or message.to.lower() == to.lower()]


@router.get("/mail")
async def show_mailbox(request: Request, runtime: AppRuntime, selected: int = 0) -> HTMLResponse:
    messages = (await list_mail(runtime))[::-1]
    latest_message = messages[0] if messages else None
    current = next((message for message in messages if message.id == selected), latest_message)
    return templates.TemplateResponse(
        request, "mailbox.html", {"messages": messages, "current": current}
    )
