"""Every HTTP route of the API."""

from dev.factory import CONTACT
from dev.logins import TEST_PASSWORD
from tests.reliability.routes import ALLOWED, ROLES, Route
from tests.reliability.scenario import RESTORE_CODE

PUBLIC = dict.fromkeys(ROLES, ALLOWED)
NOBODY = dict.fromkeys(ROLES, 401)
ANY_CLIENT = NOBODY | {"client": ALLOWED, "other_client": ALLOWED}
OWNING_CLIENT = ANY_CLIENT | {"other_client": 404}
ANY_TRAINER = NOBODY | {"trainer": ALLOWED, "other_trainer": ALLOWED, "disabled_trainer": 403}
ASSIGNED_TRAINER = ANY_TRAINER | {"other_trainer": 404}

BOOKING_ID = {"id": "$booking_id"}
THREAD_ID = {"id": "$thread_id"}
PAYMENT_REF = {"ref": "$payment_ref"}
STUDIO_ID = {"studioId": "$studio_id"}
# The first page: every row is older than this cursor.
CURSOR = {"cursor": "9999999999999999_z"}
EMAIL = {"email": CONTACT["email"]}
PUSH_TOKEN = {"token": "firebase-token", "platform": "ios"}
ORDER = {
    "sessionId": "$class_id",
    "partySize": 2,
    "guestNames": ["Budi Santoso"],
    "services": [{"serviceId": "$service_id", "qty": 1}],
    "memberCardId": "$card_id",
    "expectedTotal": 0,
}

API_ROUTES = [
    Route("GET /health", PUBLIC),
    Route("GET /openapi.json", PUBLIC),
    Route("GET /studios", PUBLIC),
    Route("GET /studios/{studioId}/services", PUBLIC, STUDIO_ID),
    Route("GET /sessions", PUBLIC, query={**STUDIO_ID, "date": "$today"}),
    Route("GET /sessions/next", PUBLIC, query={**STUDIO_ID, "title": "Deep Stretch"}),
    Route("GET /sessions/{id}", PUBLIC, {"id": "$class_id"}),
    Route("GET /cards", PUBLIC),
    # The signature is the credential.
    Route(
        "GET /media/{messageId}/{fileName}",
        PUBLIC,
        {"messageId": "$message_id", "fileName": "voice.m4a"},
        {"expires": "$expires", "signature": "$signature"},
    ),
    Route("POST /devices", PUBLIC, body={"deviceId": "phone", "platform": "ios", "language": "id"}),
    Route("PATCH /devices/current", ANY_CLIENT, body={"language": "id"}),
    Route("PUT /devices/current/push-token", ANY_CLIENT, body=PUSH_TOKEN),
    Route("DELETE /devices/current/push-token", ANY_CLIENT),
    Route("GET /bookings", ANY_CLIENT, query=CURSOR),
    # The order names the client's member card.
    Route(
        "POST /bookings",
        OWNING_CLIENT,
        body={**ORDER, **CONTACT, "offerId": None},
        has_idempotency_key=True,
    ),
    Route("PUT /bookings/{id}", OWNING_CLIENT, BOOKING_ID, body=ORDER),
    Route("POST /bookings/{id}/cancel", OWNING_CLIENT, BOOKING_ID),
    Route("GET /waitlist", ANY_CLIENT),
    Route(
        "POST /waitlist",
        ANY_CLIENT,
        body={"sessionId": "$full_class_id", "partySize": 1, **CONTACT},
    ),
    Route("DELETE /waitlist/{id}", OWNING_CLIENT, {"id": "$entry_id"}),
    Route(
        "POST /cards/purchase",
        ANY_CLIENT,
        body={"productId": "$product_id", "receipt": None, **CONTACT},
        has_idempotency_key=True,
    ),
    Route("GET /cards/purchase/{ref}", OWNING_CLIENT, PAYMENT_REF),
    Route("POST /cards/purchase/{ref}/cancel", OWNING_CLIENT, PAYMENT_REF),
    Route("GET /member-cards", ANY_CLIENT, query=CURSOR),
    Route("GET /member-cards/{id}/history", OWNING_CLIENT, {"id": "$card_id"}, CURSOR),
    Route("POST /restore/code", ANY_CLIENT, body=EMAIL),
    # A code works only on the device that asked for it.
    Route(
        "POST /restore", ANY_CLIENT | {"other_client": 409}, body={**EMAIL, "code": RESTORE_CODE}
    ),
    Route("GET /threads", ANY_CLIENT),
    Route("POST /threads", ANY_CLIENT, body=STUDIO_ID),
    Route("GET /threads/{id}/messages", OWNING_CLIENT, THREAD_ID, CURSOR),
    Route(
        "POST /threads/{id}/messages",
        OWNING_CLIENT,
        THREAD_ID,
        body={"text": "Do you have lockers?"},
        has_idempotency_key=True,
    ),
    Route("POST /threads/{id}/read", OWNING_CLIENT, THREAD_ID, body={"messageId": "$message_id"}),
    Route("GET /deletion-request", ANY_CLIENT),
    Route("PUT /deletion-request", ANY_CLIENT),
    Route("DELETE /deletion-request", ANY_CLIENT),
    Route("GET /trainer/roster", ANY_TRAINER, query={"from": "$today", "to": "$today"}),
    Route(
        "POST /checkins",
        ASSIGNED_TRAINER,
        body={"code": "$ticket_code", "sessionId": "$class_id", "scannedAt": "$now", "scanId": "a"},
    ),
    Route("POST /checkins/{scanId}/undo", ASSIGNED_TRAINER, {"scanId": "$scan_id"}),
    Route(
        "POST /trainer/bookings/{id}/payments",
        ASSIGNED_TRAINER,
        BOOKING_ID,
        body={"amount": 5000, "method": "cash", "expectedAmountDue": "$amount_due"},
    ),
    Route("PUT /trainer/push-token", ANY_TRAINER, body=PUSH_TOKEN),
    Route("DELETE /trainer/push-token", ANY_TRAINER),
    Route("POST /auth/login", PUBLIC, body={"email": "$trainer_email", "password": TEST_PASSWORD}),
    Route("POST /auth/password-reset", PUBLIC, body={"email": "$trainer_email"}),
    Route("POST /auth/refresh", ANY_TRAINER, takes_refresh_token=True),
    Route(
        "POST /auth/logout", ANY_TRAINER | {"disabled_trainer": ALLOWED}, takes_refresh_token=True
    ),
]
