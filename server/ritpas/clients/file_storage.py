"""Private files in the storage that FILE_STORAGE_URL names: a directory, or any fsspec URL."""

import os
from collections.abc import Iterator
from contextlib import suppress
from posixpath import dirname
from typing import BinaryIO, cast

from fsspec.core import url_to_fs
from fsspec.implementations.local import LocalFileSystem

from ritpas.core.config import Settings
from ritpas.core.threads import run_in_thread

CHUNK_BYTES = 256 * 1024


class FileStorageClient:
    """Every `path` is relative to the storage root, and is never built from user input."""

    def __init__(self, settings: Settings) -> None:
        self._file_system, self._root = url_to_fs(settings.file_storage_url)

    def create_file(self, path: str) -> BinaryIO:
        """Return a writable stream. The file is complete once the stream is closed."""
        absolute_path = self._get_absolute_path(path)
        self._file_system.makedirs(dirname(absolute_path), exist_ok=True)
        return cast(BinaryIO, self._file_system.open(absolute_path, "wb"))

    def write_file(self, path: str, content: bytes) -> None:
        """The content survives a power failure, as the database row that refers to it does."""
        with self.create_file(path) as file:
            file.write(content)
            if isinstance(self._file_system, LocalFileSystem):
                file.flush()
                run_in_thread(os.fsync, file.fileno())

    def read_file(self, path: str) -> bytes:
        return cast(bytes, self._file_system.cat_file(self._get_absolute_path(path)))

    def stream_file(self, path: str) -> Iterator[bytes]:
        with self._file_system.open(self._get_absolute_path(path), "rb") as file:
            while chunk := file.read(CHUNK_BYTES):
                yield chunk

    def get_file_size(self, path: str) -> int:
        return cast(int, self._file_system.size(self._get_absolute_path(path)))

    def delete_file(self, path: str) -> None:
        """Ignore a missing file, so that a repeated deletion succeeds."""
        with suppress(FileNotFoundError):
            self._file_system.rm_file(self._get_absolute_path(path))

    def _get_absolute_path(self, path: str) -> str:
        return f"{self._root}/{path}"
