from dev.demo.saves import list_demo_places
from forkmark.database import open_transaction


async def test_demo_places_hold_one_branch_of_a_chain(factory):
    for name in ["Kanniston leipomo", "Kanniston Leipomo"]:
        await factory.create_place(name=name, address="Kalevankatu 1")

    async with open_transaction(factory.resources) as session:
        places = await list_demo_places(session)

    assert [place.name.lower() for place in places].count("kanniston leipomo") == 1
