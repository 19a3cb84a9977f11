import hashlib
import hmac

from stowline.settings import Settings


def calculate_digest(secret_value: str, *, settings: Settings) -> str:
    """Key the hash, because an unkeyed hash of a six-digit code is reversed by enumeration."""
    key = settings.session_secret.get_secret_value().encode()
    return hmac.new(key, secret_value.encode(), hashlib.sha256).hexdigest()
