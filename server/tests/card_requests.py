"""Requests that a client's phone sends about member cards."""

from dev.factory import CONTACT
from lentur.tokens import generate_id


def build_receipt(product, mode="approve"):
    return f"fake:{mode}:{product.id}:{generate_id()}"


async def post_purchase(api, client, product, *, key=None, **fields):
    body = {"productId": product.id, **CONTACT, **fields}
    headers = {**client.headers, "Idempotency-Key": key or generate_id()}
    return await api.post("/cards/purchase", json=body, headers=headers)


async def get_purchase(api, client, payment_ref):
    return await api.get(f"/cards/purchase/{payment_ref}", headers=client.headers)


async def buy_card(api, client, product, **fields):
    """Return the purchase as it is after the request's own check of its receipt."""
    response = await post_purchase(api, client, product, **fields)
    return (await get_purchase(api, client, response.json()["paymentRef"])).json()


async def post_purchase_cancellation(api, client, purchase):
    path = f"/cards/purchase/{purchase['paymentRef']}/cancel"
    return await api.post(path, headers=client.headers)


async def get_cards(api, client):
    return (await api.get("/member-cards", headers=client.headers)).json()["items"]


async def get_history(api, client, card_id, **params):
    return await api.get(f"/member-cards/{card_id}/history", headers=client.headers, params=params)
