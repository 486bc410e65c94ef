async def test_catalogue_is_public_and_shows_the_terms(api, factory):
    mat = await factory.create_service((await factory.create_studio()).id)
    product = await factory.create_card_product(included_service_ids=[mat.id])

    assert (await api.get("/cards")).json() == [
        {
            "id": product.id,
            "name": "Flex 5",
            "credits": 5,
            "coveredClassTypes": ["group"],
            "includedServiceIds": [mat.id],
            "includedServices": [{"name": "Mat", "onlyAt": []}],
            "validDays": 30,
            "price": 650_000,
            "currency": "IDR",
        }
    ]


async def test_withdrawn_package_is_not_listed(api, factory):
    await factory.create_card_product(active=False)

    assert (await api.get("/cards")).json() == []


async def create_mats(factory):
    studios = [await factory.create_studio(name=name) for name in ("Canggu", "Kemang")]
    return [(await factory.create_service(studio.id)).id for studio in studios]


async def test_service_of_both_studios_is_named_once(api, factory):
    await factory.create_card_product(included_service_ids=await create_mats(factory))

    [product] = (await api.get("/cards")).json()

    assert product["includedServices"] == [{"name": "Mat", "onlyAt": []}]


async def test_service_included_at_one_studio_names_that_studio(api, factory):
    _, kemang_mat_id = await create_mats(factory)
    await factory.create_card_product(included_service_ids=[kemang_mat_id])

    [product] = (await api.get("/cards")).json()

    assert product["includedServices"] == [{"name": "Mat", "onlyAt": ["Kemang"]}]
