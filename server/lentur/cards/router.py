from collections.abc import Sequence
from typing import Annotated, TypeVar

from fastapi import APIRouter, BackgroundTasks, Path
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.cards import catalogue, errors, purchases, queries
from lentur.cards.models import CardTerms
from lentur.cards.receipts import check_store_purchase
from lentur.cards.schemas import (
    CardProductResponse,
    CardTermsResponse,
    CreditEntryPage,
    MemberCardPage,
    MemberCardResponse,
    PurchaseRequest,
    PurchaseResponse,
)
from lentur.dependencies import AppRuntime, ClientAddress, DatabaseSession
from lentur.devices.dependencies import DEVICE_ERRORS, CurrentDevice
from lentur.devices.models import Device
from lentur.error_responses import declare_errors
from lentur.errors import (
    IdempotencyKeyReusedError,
    InvalidRequestError,
    RateLimitedError,
    ServiceUnavailableError,
)
from lentur.idempotency import IdempotencyKey
from lentur.pagination import Cursor
from lentur.schemas import Identifier

router = APIRouter(tags=["cards"])

ResponseT = TypeVar("ResponseT", bound=CardTermsResponse)
CardIdPath = Annotated[Identifier, Path(alias="id")]
PaymentRefPath = Annotated[Identifier, Path(alias="ref")]


async def build_responses(
    session: AsyncSession, response_class: type[ResponseT], rows: Sequence[CardTerms]
) -> list[ResponseT]:
    """Convert packages or cards, adding the names of their included services."""
    services = await catalogue.list_offered_services(session) if rows else []
    column_names = response_class.model_fields.keys() - {"currency", "included_services"}
    return [
        response_class(
            **{name: getattr(row, name) for name in column_names},
            included_services=catalogue.describe_included_services(row, services),
        )
        for row in rows
    ]


async def build_purchase_response(
    session: AsyncSession, result: purchases.PurchaseResult, device: Device
) -> PurchaseResponse:
    card = None
    if result.card is not None and result.card.device_id == device.id:
        [card] = await build_responses(session, MemberCardResponse, [result.card])
    return PurchaseResponse(
        payment_ref=result.purchase.payment_ref, status=result.purchase.status, card=card
    )


@router.get("/cards")
async def list_card_products(session: DatabaseSession) -> list[CardProductResponse]:
    products = await catalogue.list_active_products(session)
    return await build_responses(session, CardProductResponse, products)


@router.post(
    "/cards/purchase",
    status_code=201,
    responses=DEVICE_ERRORS
    | declare_errors(
        errors.CardProductNotFoundError,
        errors.CardProductWithdrawnError,
        errors.StoreBillingUnavailableError,
        ServiceUnavailableError,
        InvalidRequestError,
        IdempotencyKeyReusedError,
        RateLimitedError,
    ),
)
async def create_purchase(
    request: PurchaseRequest,
    idempotency_key: IdempotencyKey,
    session: DatabaseSession,
    device: CurrentDevice,
    runtime: AppRuntime,
    address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> PurchaseResponse:
    """Create a pending card. A replay of the key returns the purchase as it is now.

    A receipt is verified after the response; poll `GET /cards/purchase/{ref}` for the result.
    """
    result = await purchases.start_purchase(session, device, request, idempotency_key)
    if not result.is_replay:
        settings, limiter = runtime.settings, runtime.rate_limiter
        if request.receipt is not None:
            if runtime.adapters.receipt_verifier is None:
                raise errors.StoreBillingUnavailableError("No ReceiptVerifier is configured")
            background_tasks.add_task(check_store_purchase, runtime, result.purchase.payment_ref)
        await limiter.enforce_limit(settings.purchase_limit_per_device, "purchases", device.id)
        await limiter.enforce_limit(settings.purchase_limit_per_address, "purchases", address)
    return await build_purchase_response(session, result, device)


@router.get(
    "/cards/purchase/{ref}", responses=DEVICE_ERRORS | declare_errors(errors.PurchaseNotFoundError)
)
async def get_purchase(
    payment_ref: PaymentRefPath, session: DatabaseSession, device: CurrentDevice
) -> PurchaseResponse:
    result = await purchases.get_purchase(session, payment_ref, device)
    return await build_purchase_response(session, result, device)


@router.post(
    "/cards/purchase/{ref}/cancel",
    responses=DEVICE_ERRORS
    | declare_errors(errors.PurchaseNotFoundError, errors.NotAwaitingPaymentError),
)
async def cancel_purchase(
    payment_ref: PaymentRefPath, session: DatabaseSession, device: CurrentDevice
) -> PurchaseResponse:
    """Cancel a card that awaits payment at the studio. Cancelling again has the same result."""
    purchase = await purchases.cancel_purchase(session, payment_ref, device)
    return PurchaseResponse(payment_ref=payment_ref, status=purchase.status, card=None)


@router.get("/member-cards", responses=DEVICE_ERRORS)
async def list_member_cards(
    session: DatabaseSession, device: CurrentDevice, cursor: Cursor | None = None
) -> MemberCardPage:
    """List this device's cards, 50 a page, the newest first."""
    page = await queries.list_device_cards(session, device, cursor)
    items = await build_responses(session, MemberCardResponse, page.items)
    return MemberCardPage(items=items, next_cursor=page.next_cursor)


@router.get(
    "/member-cards/{id}/history",
    responses=DEVICE_ERRORS | declare_errors(errors.CardNotFoundError),
)
async def list_credit_entries(
    card_id: CardIdPath,
    session: DatabaseSession,
    device: CurrentDevice,
    cursor: Cursor | None = None,
) -> CreditEntryPage:
    """List the changes of a card's credits and expiry, 50 a page, the newest first."""
    card = await queries.get_member_card(session, card_id, device)
    return CreditEntryPage.model_validate(await queries.list_ledger_entries(session, card, cursor))
