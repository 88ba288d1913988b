async def test_apple_association_names_the_app_and_its_paths(factory):
    async with factory.start_variant(apple_team_id="TEAM123456") as variant:
        response = await variant.create_client().get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.forkmark"], "components": [{"/": "/l/*"}, {"/": "/u/*"}]}
    ]


async def test_android_association_names_the_signing_certificates(factory):
    async with factory.start_variant(android_certificate_fingerprints=["AA:BB"]) as variant:
        response = await variant.create_client().get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"]["sha256_cert_fingerprints"] == ["AA:BB"]
