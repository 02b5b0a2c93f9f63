from ritpas.clients.file_storage import FileStorageClient


class FakeFileStorageClient(FileStorageClient):
    pass
