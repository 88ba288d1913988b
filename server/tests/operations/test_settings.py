import pytest

from forkmark.config import load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/forkmark",
    "REDIS_URL": "redis://localhost",
    "SMTP_URL": "smtp://localhost:25",
    "JWT_SECRET": "0123456789abcdef0123456789abcdef",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


def test_weak_jwt_secret_is_refused_without_printing_it(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(SystemExit, match=r"JWT_SECRET: .*32 characters") as exit_info:
        load_settings()

    assert "hunter2" not in str(exit_info.value)
