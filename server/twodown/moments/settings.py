from pydantic_settings import BaseSettings


class MomentSettings(BaseSettings):
    pass
