from typing import Protocol


class StorageGateway(Protocol):
    """Files by key. A key is a relative path that the server generates: `covers/<id>.jpg`."""

    async def save_upload(self, key: str, content: bytes) -> None:
        """Store `content` from an async route, replacing any file with this key."""

    def save(self, key: str, content: bytes) -> None:
        """Store `content` from a job or a synchronous route, replacing any file with this key."""

    def read(self, key: str) -> bytes:
        """Raises FileNotFoundError if no file has this key."""

    def delete(self, key: str) -> None:
        """Deleting a missing key is not an error."""
