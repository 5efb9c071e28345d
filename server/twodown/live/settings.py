from pydantic_settings import BaseSettings


class LiveSettings(BaseSettings):
    pass
