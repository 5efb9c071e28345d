from pydantic_settings import BaseSettings


class WatchSettings(BaseSettings):
    pass
