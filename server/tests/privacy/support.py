from lentur.privacy.erasure import erase_client
from lentur.privacy.records import find_contact_scope, find_device_scope


async def erase_device(runtime, device):
    async with runtime.open_transaction() as session:
        await erase_client(session, runtime.settings, await find_device_scope(session, device.id))


async def erase_contact(runtime, *, phone=None, email=None):
    async with runtime.open_transaction() as session:
        scope = await find_contact_scope(session, phone, email)
        await erase_client(session, runtime.settings, scope)
