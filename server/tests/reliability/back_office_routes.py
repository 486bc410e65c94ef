"""Every HTTP route of the back office."""

from tests.reliability.api_routes import CURSOR, PUBLIC
from tests.reliability.routes import ALLOWED, ROLES, Route

SIGN_IN = "sent to sign-in"
ANY_ADMIN = dict.fromkeys(ROLES, SIGN_IN) | {"front_desk": ALLOWED, "owner": ALLOWED}
OWNER = ANY_ADMIN | {"front_desk": 403}

STUDIO = {"studio": "$studio_id"}
PERIOD = {**STUDIO, "first_day": "$today", "last_day": "$today"}
SEARCH = {"q": "Ana", **CURSOR}
TRAINER = {"kind": "trainer", "account_id": "$trainer_id"}

BACK_OFFICE_ROUTES = [
    Route("GET /admin/static/{file_name}", PUBLIC, {"file_name": "icon.svg"}),
    Route("GET,POST /admin/sign-in", PUBLIC),
    Route("POST /admin/sign-out", PUBLIC),
    Route("GET,POST /admin/forgot-password", PUBLIC),
    Route("GET,POST /admin/password/{token}", PUBLIC),
    Route("GET /admin/", ANY_ADMIN),
    Route("POST /admin/deliveries/retry", ANY_ADMIN),
    Route("POST /admin/deliveries/dismiss", ANY_ADMIN),
    # Bookings
    Route("GET /admin/classes/{class_id}", ANY_ADMIN),
    Route("GET,POST /admin/classes/{class_id}/book", ANY_ADMIN),
    Route("POST /admin/classes/{class_id}/waitlist/{entry_id}/remove", ANY_ADMIN),
    Route("GET /admin/bookings", ANY_ADMIN, query=SEARCH),
    Route("GET /admin/bookings/{booking_id}", ANY_ADMIN),
    Route("POST /admin/bookings/{booking_id}/check-in", ANY_ADMIN),
    Route("POST /admin/bookings/{booking_id}/undo-check-in", ANY_ADMIN),
    Route("GET,POST /admin/bookings/{booking_id}/cancel", ANY_ADMIN),
    Route("GET,POST /admin/bookings/{booking_id}/change", ANY_ADMIN),
    Route("GET /admin/bookings/{booking_id}/move", ANY_ADMIN),
    Route("GET /admin/bookings/{booking_id}/card", ANY_ADMIN),
    Route("POST /admin/bookings/{booking_id}/card/{card_id}/apply", ANY_ADMIN),
    Route("POST /admin/bookings/{booking_id}/card/remove", ANY_ADMIN),
    Route("GET,POST /admin/bookings/{booking_id}/payment", ANY_ADMIN),
    Route("GET,POST /admin/bookings/{booking_id}/refund", OWNER),
    # Schedule and reports
    Route("GET /admin/schedule", ANY_ADMIN, query=STUDIO),
    Route("GET,POST /admin/schedule/classes/new", OWNER, query=STUDIO),
    Route("GET,POST /admin/schedule/classes/{class_id}/edit", OWNER),
    Route("GET,POST /admin/schedule/classes/{class_id}/substitute", ANY_ADMIN),
    Route("GET,POST /admin/schedule/classes/{class_id}/cancel", ANY_ADMIN),
    Route("GET,POST /admin/schedule/closures", OWNER, query=STUDIO),
    Route("GET,POST /admin/schedule/closures/{closure_id}/reopen", OWNER),
    Route("GET /admin/reports", OWNER, query=PERIOD),
    Route("GET /admin/reports/export", OWNER, query={**PERIOD, "content": "bookings"}),
    # Member cards
    Route("GET /admin/card-packages", OWNER),
    Route("GET,POST /admin/card-packages/new", OWNER),
    Route("GET,POST /admin/card-packages/{product_id}/edit", OWNER),
    Route("GET /admin/member-cards", ANY_ADMIN, query=SEARCH),
    Route("GET,POST /admin/member-cards/new", ANY_ADMIN),
    Route("GET,POST /admin/member-cards/{card_id}", ANY_ADMIN),
    Route(
        "GET,POST /admin/member-cards/{card_id}/cancel", ANY_ADMIN, {"card_id": "$pending_card_id"}
    ),
    Route("GET,POST /admin/member-cards/{card_id}/owner", ANY_ADMIN),
    Route("GET,POST /admin/member-cards/{card_id}/credits", OWNER),
    Route("GET,POST /admin/member-cards/{card_id}/expiry", OWNER),
    Route("GET,POST /admin/member-cards/{card_id}/refund", OWNER),
    # Inbox and privacy
    Route("GET /admin/inbox", ANY_ADMIN),
    Route(
        "POST /admin/inbox/open",
        ANY_ADMIN,
        body={"device_id": "$device_id", "studio_id": "$studio_id"},
    ),
    Route("GET,POST /admin/inbox/{thread_id}", ANY_ADMIN),
    Route("POST /admin/inbox/{thread_id}/answered", ANY_ADMIN),
    Route("POST /admin/inbox/{thread_id}/uploads", ANY_ADMIN),
    Route("POST /admin/inbox/{thread_id}/uploads/{upload_id}/discard", ANY_ADMIN),
    Route("POST /admin/inbox/{thread_id}/messages/{message_id}/transcript", ANY_ADMIN),
    Route("GET,POST /admin/privacy", OWNER),
    Route("GET,POST /admin/privacy/devices/{device_id}", OWNER),
    # Studios, services and accounts
    Route("GET /admin/studios", OWNER),
    Route("GET,POST /admin/studios/new", OWNER),
    Route("GET,POST /admin/studios/{studio_id}", OWNER),
    Route("GET,POST /admin/studios/{studio_id}/deactivate", OWNER),
    Route("POST /admin/studios/{studio_id}/activate", OWNER),
    Route("GET /admin/services", OWNER, query=STUDIO),
    Route("GET,POST /admin/services/new", OWNER, query=STUDIO),
    Route("GET,POST /admin/services/{service_id}", OWNER),
    Route("POST /admin/services/{service_id}/deactivate", OWNER),
    Route("POST /admin/services/{service_id}/activate", OWNER),
    Route("GET /admin/trainers", OWNER),
    Route("GET,POST /admin/trainers/new", OWNER),
    Route("GET,POST /admin/trainers/{account_id}", OWNER, {"account_id": "$trainer_id"}),
    Route("GET,POST /admin/trainers/{account_id}/password", OWNER, {"account_id": "$trainer_id"}),
    Route("GET /admin/admins", OWNER),
    Route("GET,POST /admin/admins/new", OWNER),
    Route("GET,POST /admin/admins/{account_id}", OWNER, {"account_id": "$desk_id"}),
    Route("POST /admin/accounts/{kind}/{account_id}/invite", OWNER, TRAINER),
    Route("GET,POST /admin/accounts/{kind}/{account_id}/disable", OWNER, TRAINER),
    Route("POST /admin/accounts/{kind}/{account_id}/enable", OWNER, TRAINER),
]
PAGE_ROUTES = [route for route in BACK_OFFICE_ROUTES if "GET" in route.methods]
