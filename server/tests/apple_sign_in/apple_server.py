"""A local stand-in for appleid.apple.com, built from Apple's REST API documentation."""

import hashlib
import time
from uuid import uuid4

from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet, RSAKey

BUNDLE_ID = "app.forkmark"
TEAM_ID = "TEAM123456"
ISSUER = "https://appleid.apple.com"


def generate_signing_key():
    return RSAKey.generate_key(auto_kid=True)


class AppleServer:
    def __init__(self):
        self.signing_key = generate_signing_key()
        self.developer_key = ECKey.generate_key("P-256")
        self.identity_tokens_by_code = {}
        self.revoked_tokens = []
        self.key_request_count = 0
        self.is_down = False
        self.app = FastAPI()
        self.app.get("/auth/keys")(self.list_keys)
        self.app.post("/auth/token")(self.exchange_code)
        self.app.post("/auth/revoke")(self.revoke_token)

    def create_credential(self, key=None, **claim_overrides):
        """What the phone receives from Apple and posts to `/auth/apple`."""
        key = key or self.signing_key
        nonce, code, now = uuid4().hex, uuid4().hex, int(time.time())
        claims = {
            "iss": ISSUER,
            "aud": BUNDLE_ID,
            "sub": uuid4().hex,
            "iat": now,
            "exp": now + 600,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        }
        token = jwt.encode({"alg": "RS256", "kid": key.kid}, claims | claim_overrides, key)
        self.identity_tokens_by_code[code] = token
        return {"identity_token": token, "authorization_code": code, "nonce": nonce}

    async def list_keys(self):
        self.key_request_count += 1
        return KeySet([self.signing_key]).as_dict(private=False)

    async def exchange_code(self, request: Request):
        form = await self._read_authenticated_form(request)
        if self.is_down:
            return Response(status_code=503)
        identity_token = self.identity_tokens_by_code.pop(form["code"], None)
        if identity_token is None:
            return JSONResponse({"error": "invalid_grant"}, 400)
        return {"id_token": identity_token, "refresh_token": f"refresh-{form['code']}"}

    async def revoke_token(self, request: Request):
        form = await self._read_authenticated_form(request)
        if self.is_down:
            return Response(status_code=503)
        self.revoked_tokens.append(form["token"])
        return Response()

    async def _read_authenticated_form(self, request):
        form = await request.form()
        claims = jwt.decode(form["client_secret"], self.developer_key, ["ES256"]).claims
        assert (claims["iss"], claims["sub"], claims["aud"]) == (TEAM_ID, form["client_id"], ISSUER)
        return form
