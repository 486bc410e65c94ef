"""One studio with a record of each kind, and the credentials of each role."""

from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

from sqlalchemy import select, update

from dev.factory import CONTACT, Client, Factory
from lentur.auth.models import Account, PasswordLink, Role
from lentur.auth.sign_ins import create_access_token, create_sign_in
from lentur.bookings.payments import record_payment
from lentur.bookings.queries import lock_booking
from lentur.cards.purchases import start_purchase
from lentur.cards.schemas import PurchaseRequest
from lentur.checkins.models import Scan
from lentur.checkins.service import check_in_at_desk
from lentur.clock import get_current_time
from lentur.inbox.media_urls import sign_path
from lentur.inbox.messages import append_message, send_text
from lentur.inbox.models import Message, MessageKind, Sender, TranscriptState, Upload, UploadFailure
from lentur.inbox.storage import MediaFileName, get_media_directory
from lentur.inbox.threads import open_thread
from lentur.payments.models import PaymentMethod
from lentur.privacy.deletion_requests import file_deletion_request
from lentur.restore.codes import hash_code
from lentur.restore.models import RestoreCode
from lentur.schedule.models import Closure
from lentur.schemas import Language
from lentur.tokens import generate_id, generate_token, hash_token
from lentur.waitlist.schemas import WaitlistRequest
from lentur.waitlist.service import join_waitlist
from tests.auth.support import build_bearer_headers
from tests.back_office.browser import Browser

RESTORE_CODE = "246810"


@dataclass(frozen=True)
class Scenario:
    # What the `$name` placeholders of the route tables stand for.
    values: dict[str, object]
    headers_by_role: dict[str, dict[str, str]]
    refresh_tokens_by_role: dict[str, str]
    client: Client
    owner: Account


async def create_classes(factory, studio, trainer, device):
    """Create what the client has booked, holds and waits for in the trainer's classes."""
    starts_at = get_current_time().replace(second=0, microsecond=0) + timedelta(minutes=45)
    parents = {"studio_id": studio.id, "trainer_id": trainer.id}
    open_class = await factory.create_class(**parents, starts_at=starts_at)
    full_class = await factory.create_class(**parents, capacity=1)
    service = await factory.create_service(studio.id, name=f"Mat {generate_id()}")
    card = await factory.create_member_card(device.id, included_service_ids=[service.id])
    extras = [{"service_id": service.id, "qty": 1}]
    booking = await factory.create_booking(open_class.id, device, services=extras)
    card_booking = await factory.create_booking(open_class.id, device, member_card_id=card.id)
    await factory.create_booking(full_class.id, device)
    async with factory.runtime.open_transaction() as session:
        request = WaitlistRequest(session_id=full_class.id, party_size=1, **CONTACT)
        entry = (await join_waitlist(session, device, request)).entry
        await check_in_at_desk(session, trainer, card_booking.id)
        scan_id = await session.scalar(select(Scan.id).filter_by(booking_id=card_booking.id))
        payment = await record_payment(
            session,
            await lock_booking(session, booking.id),
            amount=10_000,
            method=PaymentMethod.CASH,
            taken_by=trainer,
            expected_amount_due=booking.amount_due,
        )
        request = PurchaseRequest(product_id=card.product_id, **CONTACT)
        pending_card = (await start_purchase(session, device, request, generate_id())).card
    return {
        "class_id": open_class.id,
        "full_class_id": full_class.id,
        "service_id": service.id,
        "product_id": card.product_id,
        "card_id": card.id,
        "pending_card_id": pending_card.id,
        "payment_ref": pending_card.payment_ref,
        "booking_id": booking.id,
        "ticket_code": booking.code,
        "amount_due": booking.amount_due - payment.amount,
        "entry_id": entry.id,
        "scan_id": scan_id,
    }


async def create_chat(runtime, studio, owner, device):
    async with runtime.open_transaction() as session:
        thread = await open_thread(session, device.id, studio.id)
        voice = Message(
            sender=Sender.STUDIO,
            author_id=owner.id,
            kind=MessageKind.VOICE,
            duration_sec=1,
            language=Language.ENGLISH,
            transcript="Bring water",
            transcript_state=TranscriptState.READY,
        )
        await append_message(session, thread, voice)
        await send_text(session, thread.id, device, "Is there parking?", generate_id())
        upload = Upload(
            thread_id=thread.id,
            author_id=owner.id,
            file_name="notes.txt",
            language=Language.ENGLISH,
            failure=UploadFailure.NOT_MEDIA,
        )
        session.add(upload)
        await file_deletion_request(session, device.id)
    directory = get_media_directory(runtime.settings, voice.id)
    directory.mkdir(parents=True)
    (directory / MediaFileName.VOICE).write_bytes(b"audio")
    signed_path = sign_path(runtime.settings, voice.id, MediaFileName.VOICE)
    query = dict(parse_qsl(urlsplit(signed_path).query))
    return {
        "thread_id": thread.id,
        "message_id": voice.id,
        "upload_id": upload.id,
        "expires": int(query["expires"]),
        "signature": query["signature"],
    }


async def create_closure(factory, studio):
    day = get_current_time().date() + timedelta(days=20)
    closure = Closure(studio_id=studio.id, first_day=day, last_day=day, reason="Nyepi")
    return await factory.save_row(closure)


async def create_emailed_secrets(runtime, trainer, device):
    """Store a restore code for `device`, and return a password link's token for `trainer`."""
    token, expires_at = generate_token(), get_current_time() + timedelta(minutes=10)
    code_hash = hash_code(RESTORE_CODE, device, runtime.settings.secret_key)
    link = PasswordLink(account_id=trainer.id, token_hash=hash_token(token), expires_at=expires_at)
    code = RestoreCode(
        device_id=device.id,
        email=CONTACT["email"],
        code_hash=code_hash,
        failed_attempt_count=0,
        expires_at=expires_at,
    )
    async with runtime.open_transaction() as session:
        session.add_all([link, code])
    return token


async def create_browser_headers(app, admin=None):
    """Return a session cookie and its CSRF token, which are then sent to every path."""
    async with Browser(app) as browser:
        if admin is not None:
            await browser.sign_in(admin)
        csrf_token = await browser.get_csrf_token()
        cookie = "; ".join(f"{name}={value}" for name, value in browser.cookies.items())
    return {"Cookie": cookie, "X-CSRF-Token": csrf_token}


async def create_scenario(app):
    runtime = app.state.runtime
    factory = Factory(runtime)
    studio = await factory.create_studio(name=f"Canggu {generate_id()}")
    client, other_client = await factory.create_client(), await factory.create_client()
    owner = await factory.create_account(Role.OWNER)
    desk = await factory.create_account(Role.FRONT_DESK)
    trainers = {
        role: await factory.create_account(studios=[studio])
        for role in ("trainer", "other_trainer", "disabled_trainer")
    }
    trainer = trainers["trainer"]

    tokens, refresh_tokens = {"client": client.token, "other_client": other_client.token}, {}
    async with runtime.open_transaction() as session:
        for role, account in trainers.items():
            sign_in, refresh_tokens[role] = await create_sign_in(
                session, await session.get_one(Account, account.id)
            )
            tokens[role] = create_access_token(runtime.settings, sign_in)
        disabled_id = trainers["disabled_trainer"].id
        await session.execute(update(Account).filter_by(id=disabled_id).values(active=False))
    anonymous = await create_browser_headers(app)
    headers_by_role = {
        "anonymous": anonymous,
        **{role: anonymous | build_bearer_headers(token) for role, token in tokens.items()},
        "front_desk": await create_browser_headers(app, desk),
        "owner": await create_browser_headers(app, owner),
    }
    values = {
        "studio_id": studio.id,
        "device_id": client.device.id,
        "trainer_id": trainer.id,
        "trainer_email": trainer.email,
        "desk_id": desk.id,
        "today": get_current_time().date().isoformat(),
        "now": get_current_time().isoformat(),
        "closure_id": (await create_closure(factory, studio)).id,
        "token": await create_emailed_secrets(runtime, trainer, client.device),
        **await create_classes(factory, studio, trainer, client.device),
        **await create_chat(runtime, studio, owner, client.device),
    }
    return Scenario(values, headers_by_role, refresh_tokens, client, owner)
