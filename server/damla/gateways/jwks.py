import logging
import threading
from datetime import datetime, timedelta

import httpx2
from joserfc.errors import JoseError
from joserfc.jwk import Key, KeySet

from damla.gateways.errors import GatewayUnavailableError

JWKS_TIMEOUT_SECONDS = 5
JWKS_MAX_AGE = timedelta(hours=1)
# Bounds the requests that tokens with made-up key ids, or an outage, can cause.
MIN_FETCH_INTERVAL = timedelta(seconds=30)

logger = logging.getLogger(__name__)


class JwksCache:
    """A provider's public keys. They are fetched again when old, or when a key id is unknown."""

    def __init__(self, jwks_url: str) -> None:
        self._jwks_url = jwks_url
        self._lock = threading.Lock()
        self._key_set: KeySet | None = None
        self._requested_at: datetime | None = None

    def get_key(self, key_id: str | None, now: datetime) -> Key:
        """Raises joserfc's InvalidKeyIdError if the provider has no key with `key_id`."""
        with self._lock:
            max_age = JWKS_MAX_AGE if self._has_key(key_id) else MIN_FETCH_INTERVAL
            if self._requested_at is None or now - self._requested_at >= max_age:
                self._requested_at = now
                self._refresh_key_set()
        if self._key_set is None:
            raise GatewayUnavailableError(f"No key set is available from {self._jwks_url}")
        return self._key_set.get_by_kid(key_id)

    def _has_key(self, key_id: str | None) -> bool:
        return self._key_set is not None and any(key.kid == key_id for key in self._key_set.keys)

    def _refresh_key_set(self) -> None:
        """Keep the previous keys on failure, so that sign-in survives an outage of the endpoint."""
        try:
            response = httpx2.get(self._jwks_url, timeout=JWKS_TIMEOUT_SECONDS).raise_for_status()
            self._key_set = KeySet.import_key_set(response.json())
        except (httpx2.HTTPError, JoseError, KeyError, ValueError) as error:
            logger.warning("Fetching the key set from %s failed: %r", self._jwks_url, error)
