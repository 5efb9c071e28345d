from typing import Annotated

from pydantic import BeforeValidator, StringConstraints
from pydantic_settings import BaseSettings, NoDecode

CertificateFingerprint = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^(\w\w:){31}\w\w$")
]


def split_commas(value: str | list[str]) -> list[str]:
    return [part for part in value.split(",") if part] if isinstance(value, str) else value


class WatchSettings(BaseSettings):
    # The listing's numeric Apple ID. Pages show no App Store button without it.
    app_store_id: int | None = None
    # Links open the iOS app only when this is set.
    apple_team_id: str | None = None
    # SHA-256 fingerprints of the signing certificates. Links open the Android app only with one.
    android_certificate_fingerprints: Annotated[
        list[CertificateFingerprint], NoDecode, BeforeValidator(split_commas)
    ] = []
