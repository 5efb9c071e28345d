import pytest

from dev.settings import DevSettings
from twodown.main import load_production_settings

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://twodown:secret@db.internal/twodown",
    "REDIS_URL": "redis://redis.internal",
    "PUBLIC_URL": "https://twodown.test/",
    "MEDIA_DIRECTORY": "/srv/twodown/media",
    "OPERATOR_EMAIL": "reports@twodown.example",
    "MAIL_FROM": "server@twodown.example",
    "MAIL_SERVER": "smtp.twodown.test",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_complete_environment_loads():
    assert load_production_settings().public_url == "https://twodown.test"


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PUBLIC_URL", "https://localhost:8000"),
        ("PUBLIC_URL", "https://app.localhost"),
        ("PUBLIC_URL", "https://127.0.0.2"),
        ("PUBLIC_URL", "https://[::1]"),
        ("PUBLIC_URL", "https://twodown.example.com"),
        ("PUBLIC_URL", "http://twodown.test"),
        ("MEDIA_DIRECTORY", ".media"),
        ("OPERATOR_EMAIL", "reports@Example.org"),
        ("MAIL_FROM", "server@mail.example.net"),
        ("MAIL_FROM", "server@localhost"),
        ("CHAT_RATE_LIMIT", "often"),
        ("GOOGLE_PACKAGE_NAME", "com.twodown.app"),
    ],
)
def test_development_or_invalid_value_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_production_settings()


@pytest.mark.parametrize(
    "name",
    [
        "PUBLIC_URL",
        "MEDIA_DIRECTORY",
        "OPERATOR_EMAIL",
        "MAIL_FROM",
        "REDIS_PREFIX",
        "APP_STORE_ID",
    ],
)
def test_development_default_is_named(monkeypatch, name):
    monkeypatch.setenv(name, str(DevSettings.model_fields[name.lower()].default))

    with pytest.raises(SystemExit, match=name):
        load_production_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "postgresql:///twodown"),
        ("REDIS_URL", "redis://localhost:6379"),
        ("MAIL_SERVER", "localhost"),
        ("OPERATOR_EMAIL", "reports@counterexample.com"),
    ],
)
def test_value_that_production_can_use_loads(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    assert getattr(load_production_settings(), name.lower()) == value


def test_refusal_does_not_print_a_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://twodown:secret@db.internal/twodown")

    with pytest.raises(SystemExit, match="DATABASE_URL") as refusal:
        load_production_settings()

    assert "secret" not in str(refusal.value)
