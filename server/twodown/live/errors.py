from twodown.errors import ApiError


class LiveCapacityError(ApiError):
    status_code = 409
    code = "live_capacity_reached"
    message = "The server is at its limit of concurrent streams"


class AlreadyLiveError(ApiError):
    status_code = 409
    code = "already_live"
    message = "This device is streaming another round"


class LiveSessionEndedError(ApiError):
    status_code = 409
    code = "live_session_ended"
    message = "sessionId is not the round's current live session"


class InvalidSegmentError(ApiError):
    status_code = 422
    code = "invalid_segment"
    message = "file is not an MP4 or QuickTime video in H.264, HEVC or MPEG-4"


class StreamNotFoundError(ApiError):
    status_code = 404
    code = "stream_not_found"
    message = "The playlist or segment does not exist"
