from fsspec.implementations.memory import MemoryFileSystem

from ritpas.clients.file_storage import FileStorageClient


class FakeFileStorageClient(FileStorageClient):
    """The real client on an empty in-memory file system."""

    def __init__(self, settings):
        super().__init__(settings)
        MemoryFileSystem.store.clear()
        self.is_down = False

    def create_file(self, path):
        if self.is_down:
            raise OSError("FakeFileStorageClient.is_down=True")
        return super().create_file(path)

    def list_paths(self):
        return [path.removeprefix(f"{self._root}/") for path in self._file_system.find(self._root)]
