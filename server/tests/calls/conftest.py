import pytest

from tests.support.calls import connect_phone


@pytest.fixture
async def ana_phone(ana):
    return await connect_phone(ana)


@pytest.fixture
async def ben_phone(ben):
    return await connect_phone(ben)


@pytest.fixture
async def cleo_phone(cleo):
    return await connect_phone(cleo)


@pytest.fixture
async def direct_call(ana_phone, ben_phone, direct_id):
    """An active call of Ana and Ben."""
    return await ben_phone.join(await ana_phone.start(direct_id))


@pytest.fixture
async def group_call(ana_phone, ben_phone, cleo_phone, group_id):
    """An active call of Ana, Ben and Cleo."""
    call = await ana_phone.start(group_id)
    await ben_phone.join(call)
    return await cleo_phone.join(call)
