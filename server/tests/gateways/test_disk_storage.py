import pytest

from damla.gateways.disk_storage import DiskStorageGateway


@pytest.fixture
def storage(tmp_path):
    return DiskStorageGateway(tmp_path / "storage")


@pytest.mark.anyio
async def test_upload_is_readable(storage):
    await storage.save_upload("covers/beach.jpg", b"image")

    assert storage.read("covers/beach.jpg") == b"image"


def test_save_replaces_file_and_leaves_no_temporary_file(storage, tmp_path):
    storage.save("record.pdf", b"first")
    storage.save("record.pdf", b"second")

    assert storage.read("record.pdf") == b"second"
    assert [path.name for path in (tmp_path / "storage").iterdir()] == ["record.pdf"]


def test_delete_is_idempotent(storage):
    storage.save("record.pdf", b"content")

    storage.delete("record.pdf")
    storage.delete("record.pdf")

    with pytest.raises(FileNotFoundError):
        storage.read("record.pdf")


@pytest.mark.parametrize("key", ["../outside.pdf", "covers/../../outside.pdf", ""])
def test_key_outside_storage_directory_is_rejected(storage, key):
    with pytest.raises(ValueError, match="outside the storage directory"):
        storage.save(key, b"content")
