"""The files with which iOS and Android confirm that this host's links belong to the app."""

from typing import Any

from fastapi import APIRouter

from forkmark.errors import UnavailableError
from forkmark.resources import ResourcesDep

# Shared lists and friend invitations. AndroidManifest.xml lists the same paths.
LINK_PATHS = ["/l/*", "/u/*"]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(resources: ResourcesDep) -> dict[str, Any]:
    settings = resources.settings
    if not settings.apple_team_id:
        raise UnavailableError("not_configured", "APPLE_TEAM_ID is not set.")
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.bundle_id}"],
        "components": [{"/": path} for path in LINK_PATHS],
    }
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_association(resources: ResourcesDep) -> list[dict[str, Any]]:
    settings = resources.settings
    if not settings.android_certificate_fingerprints:
        raise UnavailableError("not_configured", "ANDROID_CERTIFICATE_FINGERPRINTS is not set.")
    target = {
        "namespace": "android_app",
        "package_name": settings.bundle_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
