from twodown.errors import ApiError


class RoundNotFoundError(ApiError):
    status_code = 404
    code = "round_not_found"
    message = "Round not found"


class RoundDeletedError(RoundNotFoundError):
    code = "round_deleted"
    message = "The host deleted this round"


class MemberNotFoundError(ApiError):
    status_code = 404
    code = "member_not_found"
    message = "Member not found"


class UnknownPlayerError(ApiError):
    status_code = 422
    code = "unknown_player"
    message = "playerId is not a player of this round"


class NotAMemberError(ApiError):
    status_code = 403
    code = "not_a_member"
    message = "This device has not joined the round"


class HostOnlyError(ApiError):
    status_code = 403
    code = "host_only"
    message = "Only the host can do this"


class ScoringNotAllowedError(ApiError):
    status_code = 403
    code = "scoring_not_allowed"
    message = "This member may not enter scores"


class MutedError(ApiError):
    status_code = 403
    code = "muted"
    message = "The host has muted this member"


class RoundFinishedError(ApiError):
    status_code = 409
    code = "round_finished"
    message = "The round is finished"


class PlayerClaimedError(ApiError):
    status_code = 409
    code = "player_claimed"
    message = "Another member has claimed this player"


class StartingHoleLockedError(ApiError):
    status_code = 409
    code = "starting_hole_locked"
    message = "startingHole cannot change while the round has a manual press"


class PressLimitError(ApiError):
    status_code = 409
    code = "press_limit_reached"
    message = "The round has reached its limit of manual presses"


class PressStartedError(ApiError):
    status_code = 409
    code = "press_started"
    message = "A press cannot be cancelled once its start hole has a score"


class CardChangedError(ApiError):
    status_code = 409
    code = "card_changed"
    message = "The settled inputs differ from the server's"


class HolesUnscoredError(ApiError):
    status_code = 409
    code = "holes_unscored"
    message = "The round has unscored holes"
