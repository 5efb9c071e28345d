from datetime import UTC, datetime


def truncate_to_milliseconds(moment: datetime) -> datetime:
    """Drop the precision that a JavaScript client cannot represent."""
    return moment.replace(microsecond=moment.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))
