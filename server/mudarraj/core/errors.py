class DomainError(Exception):
    """A refusal. The app translates `code`; `detail` is technical English.

    `parameters` fill the back office's translation of `code`.
    """

    status_code = 400

    def __init__(self, code: str, detail: str, **parameters: object) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.parameters = parameters


class UnauthorizedError(DomainError):
    """Only for session tokens: the app answers a 401 with a refresh, then with sign-in."""

    status_code = 401


class ForbiddenError(DomainError):
    status_code = 403


class NotFoundError(DomainError):
    status_code = 404


class ConflictError(DomainError):
    status_code = 409


class PayloadTooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422


class RateLimitError(DomainError):
    status_code = 429


class UnavailableError(DomainError):
    status_code = 503
