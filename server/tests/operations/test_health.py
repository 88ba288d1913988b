from urllib.parse import quote

from tests.ports import find_free_port


async def test_server_with_both_services_is_ready(client):
    assert (await client.get("/ready")).json() == {"is_redis_available": True}


async def test_server_without_redis_is_ready_and_reports_it(factory):
    async with factory.start_variant(redis_url=f"redis://127.0.0.1:{find_free_port()}") as variant:
        response = await variant.create_client().get("/ready")

    assert (response.status_code, response.json()) == (200, {"is_redis_available": False})


async def test_server_without_postgresql_is_healthy_but_not_ready(factory):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/forkmark"
    async with factory.start_variant(database_url=database_url) as variant:
        client = variant.create_client()
        health, readiness = await client.get("/health"), await client.get("/ready")

    assert (health.status_code, readiness.status_code) == (204, 503)


async def test_missing_postgresql_socket_is_an_outage(factory, tmp_path):
    database_url = f"postgresql://{quote(str(tmp_path), safe='')}/forkmark"
    async with factory.start_variant(database_url=database_url) as variant:
        response = await variant.create_client().get("/config")

    assert response.status_code == 503
