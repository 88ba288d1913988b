from forkmark.apple_sign_in.client import AppleAuthorization
from forkmark.apple_sign_in.schemas import AppleSignInRequest


class StandInAppleId:
    """Accepts any credential as the same Apple ID."""

    async def authorize_user(self, request: AppleSignInRequest) -> AppleAuthorization:
        return AppleAuthorization("dev-apple-id", "apple@example.com", request.authorization_code)

    async def revoke_token(self, refresh_token: str) -> None:
        print("Apple token revoked", flush=True)
