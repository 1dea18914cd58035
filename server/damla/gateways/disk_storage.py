import secrets
from pathlib import Path

import aiofiles
import aiofiles.os


class DiskStorageGateway:
    """Writes to a temporary file and renames it, so that a reader never sees a partial file."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()

    async def save_upload(self, key: str, content: bytes) -> None:
        path = self._get_path(key)
        temporary_path = get_temporary_path(path)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await aiofiles.os.replace(temporary_path, path)

    def save(self, key: str, content: bytes) -> None:
        path = self._get_path(key)
        temporary_path = get_temporary_path(path)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def read(self, key: str) -> bytes:
        return self._get_path(key).read_bytes()

    def delete(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        path = (self._root_directory / key).resolve()
        if self._root_directory not in path.parents:
            raise ValueError(f"key {key!r} is outside the storage directory")
        return path


def get_temporary_path(path: Path) -> Path:
    return path.with_name(f".{path.name}.{secrets.token_hex(8)}.tmp")
