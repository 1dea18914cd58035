"""The files with which iOS and Android verify that the app may open this site's links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from damla.core.dependencies import SettingsDep
from damla.core.errors import NotFoundError

ANDROID_PACKAGE_NAME = "org.damla.app"
# The Android manifest declares the same prefixes.
APP_PATH_PREFIXES = ("/share/", "/sign-in")

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
def get_apple_association(settings: SettingsDep) -> JSONResponse:
    if not (settings.apple_team_id and settings.apple_bundle_id):
        raise NotFoundError("APPLE_TEAM_ID or APPLE_BUNDLE_ID is not set")
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.apple_bundle_id}"],
        "components": [{"/": f"{prefix}*"} for prefix in APP_PATH_PREFIXES],
    }
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/assetlinks.json")
def get_android_association(settings: SettingsDep) -> JSONResponse:
    if not settings.android_cert_fingerprints:
        raise NotFoundError("ANDROID_CERT_FINGERPRINTS is not set")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.android_cert_fingerprints.split(","),
        },
    }
    return JSONResponse([statement])
