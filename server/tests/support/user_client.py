from functools import partialmethod

from mudarraj.auth.tokens import TokenClaims, issue_tokens


class UserClient:
    """One signed-in device. Its access token is issued per request, so the clock can advance."""

    def __init__(self, context, client, user, device_id):
        self._context = context
        self._client = client
        self.id = user.id
        self.email = user.email
        self.device_id = device_id

    @property
    def access_token(self):
        claims = TokenClaims(self.device_id, generation=0)
        secret_key = self._context.settings.secret_key
        return issue_tokens(secret_key, claims, self._context.clock.now()).access_token

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}

    def request(self, method, path, headers=None, **options):
        return self._client.request(method, path, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")
