"""Create and migrate the database at DATABASE_URL, and check that Redis answers."""

import argparse

import asyncpg
from redis import Redis, RedisError

from dev.databases import drop_database, prepare_database
from dev.settings import DevSettings


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    settings = DevSettings()

    try:
        with Redis.from_url(settings.redis_url, socket_connect_timeout=2) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(f"Redis is not reachable. Start it, or set REDIS_URL. ({error})") from None

    try:
        if arguments.reset:
            drop_database(settings.database_url)
        prepare_database(settings.database_url)
    except OSError as error:
        raise SystemExit(
            f"PostgreSQL is not reachable. Start it, or set DATABASE_URL. ({error})"
        ) from None
    except (
        asyncpg.InvalidAuthorizationSpecificationError,
        asyncpg.InsufficientPrivilegeError,
    ) as error:
        raise SystemExit(
            "PostgreSQL refused this user. Run `createuser --createdb <user>` as its superuser,"
            f" or set DATABASE_URL. ({error})"
        ) from None


if __name__ == "__main__":
    main()
