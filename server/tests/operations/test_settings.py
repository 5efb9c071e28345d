import pytest

from twodown.main import load_production_settings

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://twodown:secret@db.internal/twodown",
    "REDIS_URL": "redis://redis.internal",
    "PUBLIC_URL": "https://twodown.test/",
    "MEDIA_DIRECTORY": "/srv/twodown/media",
    "OPERATOR_EMAIL": "reports@twodown.test",
    "MAIL_FROM": "server@twodown.test",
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
        ("PUBLIC_URL", "http://localhost:8000"),
        ("PUBLIC_URL", "http://twodown.test"),
        ("MEDIA_DIRECTORY", ".media"),
        ("CHAT_RATE_LIMIT", "often"),
        ("GOOGLE_PACKAGE_NAME", "com.twodown.app"),
    ],
)
def test_development_or_invalid_value_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_production_settings()


def test_refusal_does_not_print_a_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://twodown:secret@db.internal/twodown")

    with pytest.raises(SystemExit, match="DATABASE_URL") as refusal:
        load_production_settings()

    assert "secret" not in str(refusal.value)
