from pydantic_settings import BaseSettings


class LegalSettings(BaseSettings):
    # The person or company that the terms and the privacy policy name.
    operator_name: str = "Two Down"
