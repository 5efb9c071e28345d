from tests.factories import read_json
from twodown.watch.settings import WatchSettings

FINGERPRINT = ":".join(["AB"] * 32)


async def test_apple_association_names_the_team_and_link_paths(client, settings):
    settings.apple_team_id = "TEAM123456"

    association = read_json(await client.get("/.well-known/apple-app-site-association"))

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.twodown.app"], "components": [{"/": "/r/*"}, {"/": "/d/*"}]}
    ]


async def test_android_association_lists_the_fingerprints(client, settings):
    settings.android_certificate_fingerprints = [FINGERPRINT]

    [statement] = read_json(await client.get("/.well-known/assetlinks.json"))

    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT]


async def test_android_association_is_empty_without_a_fingerprint(client):
    assert read_json(await client.get("/.well-known/assetlinks.json")) == []


def test_fingerprints_are_read_from_a_comma_separated_variable(monkeypatch):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", f"{FINGERPRINT}, {FINGERPRINT.lower()}")

    assert WatchSettings().android_certificate_fingerprints == [FINGERPRINT, FINGERPRINT]
