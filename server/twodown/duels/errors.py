from twodown.errors import ApiError


class DuelNotFoundError(ApiError):
    status_code = 404
    code = "duel_not_found"
    message = "Duel not found"


class DuelFullError(ApiError):
    status_code = 409
    code = "duel_full"
    message = "Duel full"


class OwnDuelError(ApiError):
    status_code = 409
    code = "own_duel"
    message = "A round cannot join the duel that it created"


class RoundInDuelError(ApiError):
    status_code = 409
    code = "round_in_duel"
    message = "The round is already in a duel"


class DuelLineupError(ApiError):
    status_code = 422
    code = "duel_lineup_invalid"
    message = "playerIds do not fit the duel's format"


class DuelChangedError(ApiError):
    status_code = 409
    code = "duel_changed"
    message = "The duel changed after the revision in the request"


class DuelLinkedError(ApiError):
    status_code = 409
    code = "duel_linked"
    message = "A duel cannot be cancelled once a second group has joined"


class DuelUnfinishedError(ApiError):
    status_code = 409
    code = "duel_unfinished"
    message = "Both rounds must be finished to settle the duel"
