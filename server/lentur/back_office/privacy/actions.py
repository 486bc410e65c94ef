"""The review page of a client's records, and its two buttons."""

from contextlib import ExitStack
from datetime import datetime
from functools import partial
from tempfile import TemporaryFile

from fastapi import Response
from fastapi.responses import StreamingResponse
from starlette.background import BackgroundTask

from lentur.back_office.pages import AdminPageContext
from lentur.back_office.privacy.forms import ErasureForm
from lentur.back_office.studio_selection import DEFAULT_ZONE
from lentur.inbox.contacts import find_device_contacts
from lentur.privacy.erasure import erase_client
from lentur.privacy.export import export_client
from lentur.privacy.records import ClientScope, find_client_records
from lentur.settings import Settings

CHUNK_BYTES = 256 * 1024
DOWNLOAD_HEADERS = {"Content-Disposition": 'attachment; filename="lentur-client-data.zip"'}


async def respond_to_action(
    page: AdminPageContext, settings: Settings, scope: ClientScope, requested_at: datetime | None
) -> Response:
    """Export or erase as the pressed button says. Without one, show what either would cover."""
    action = (await page.request.form()).get("action") if page.is_submission else None
    if action == "export":
        return await download_export(page, settings, scope)
    form = await page.load_form(ErasureForm)
    if action == "erase" and page.validate_submission(form):
        await erase_client(page.session, settings, scope)
        return page.redirect("/admin/privacy", "The client's data is erased.")
    device_ids = [*scope.device_ids, *scope.shared_device_ids]
    return await page.render(
        "privacy/review.html",
        form=form,
        scope=scope,
        records=await find_client_records(page.session, scope),
        contacts=await find_device_contacts(page.session, device_ids),
        requested_at=requested_at,
        zone=DEFAULT_ZONE,
    )


async def download_export(
    page: AdminPageContext, settings: Settings, scope: ClientScope
) -> Response:
    # The file has no name, so no copy can stay on the disk.
    with ExitStack() as cleanup:
        archive = cleanup.enter_context(TemporaryFile())
        await export_client(page.session, settings, scope, archive)
        archive.seek(0)
        return StreamingResponse(
            iter(partial(archive.read, CHUNK_BYTES), b""),
            media_type="application/zip",
            headers=DOWNLOAD_HEADERS,
            background=BackgroundTask(cleanup.pop_all().close),
        )
