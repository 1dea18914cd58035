from dev.fakes.availability import forbid_call_on_event_loop


class FakeStorageGateway:
    def __init__(self) -> None:
        self.files: dict[str, bytes] = {}

    async def save_upload(self, key: str, content: bytes) -> None:
        self.files[key] = content

    def save(self, key: str, content: bytes) -> None:
        forbid_call_on_event_loop(self)
        self.files[key] = content

    def read(self, key: str) -> bytes:
        forbid_call_on_event_loop(self)
        if key not in self.files:
            raise FileNotFoundError(key)
        return self.files[key]

    def delete(self, key: str) -> None:
        forbid_call_on_event_loop(self)
        self.files.pop(key, None)
