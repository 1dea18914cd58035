class FakeStorageGateway:
    def __init__(self) -> None:
        self.files: dict[str, bytes] = {}

    async def save_upload(self, key: str, content: bytes) -> None:
        self.save(key, content)

    def save(self, key: str, content: bytes) -> None:
        self.files[key] = content

    def read(self, key: str) -> bytes:
        if key not in self.files:
            raise FileNotFoundError(key)
        return self.files[key]

    def delete(self, key: str) -> None:
        self.files.pop(key, None)
