from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from forkmark.schemas import Name, ResponseModel


def normalize_email(address: str) -> str:
    try:
        email = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError("Enter a valid e-mail address.") from None
    return (email.ascii_email or email.normalized).lower()


Email = Annotated[Name, Field(max_length=254), AfterValidator(normalize_email)]


class CodeRequest(BaseModel):
    email: Email


class CodeVerificationRequest(BaseModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class RefreshTokenRequest(BaseModel):
    refresh_token: Annotated[Name, Field(max_length=200)]


class TokensResponse(ResponseModel):
    access_token: str
    refresh_token: str
