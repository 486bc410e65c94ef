from tests.booking_requests import get_refusal, get_waitlist_entries, post_waitlist_entry


async def delete_entry(api, owner, requester):
    [entry] = await get_waitlist_entries(api, owner)
    return await api.delete(f"/waitlist/{entry['id']}", headers=requester.headers)


async def test_entry_joins_at_the_end(api, client, full_class, add_waiting_client):
    await add_waiting_client(1)

    assert (await post_waitlist_entry(api, client, full_class)).json()["position"] == 2


async def test_joining_twice_returns_the_same_entry(api, client, full_class):
    first = await post_waitlist_entry(api, client, full_class)

    assert (await post_waitlist_entry(api, client, full_class)).json() == first.json()


async def test_class_with_enough_spots_has_no_waitlist(api, client, factory):
    response = await post_waitlist_entry(api, client, await factory.create_class())

    assert get_refusal(response) == (409, "spots_available")


async def test_party_that_can_never_fit_is_refused(api, client, full_class):
    response = await post_waitlist_entry(api, client, full_class, party_size=4)

    assert get_refusal(response) == (409, "party_exceeds_capacity")


async def test_leaving_moves_later_entries_up(api, add_waiting_client):
    first, second = await add_waiting_client(1), await add_waiting_client(1)

    await delete_entry(api, first, first)

    assert [entry["position"] for entry in await get_waitlist_entries(api, second)] == [1]


async def test_entry_of_another_client_is_not_found(api, client, add_waiting_client):
    response = await delete_entry(api, await add_waiting_client(1), client)

    assert get_refusal(response) == (404, "waitlist_entry_not_found")


async def test_entry_disappears_when_the_class_starts(api, full_class, add_waiting_client, clock):
    waiting_client = await add_waiting_client(1)

    clock.move_to(full_class.starts_at)

    assert await get_waitlist_entries(api, waiting_client) == []
