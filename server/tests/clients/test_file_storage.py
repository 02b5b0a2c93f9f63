import os

from ritpas.clients.file_storage import FileStorageClient


def test_local_file_is_on_disk_when_the_write_returns(settings, tmp_path, monkeypatch):
    synced_sizes = []
    monkeypatch.setattr(os, "fsync", lambda fd: synced_sizes.append(os.fstat(fd).st_size))
    client = FileStorageClient(settings.model_copy(update={"file_storage_url": str(tmp_path)}))

    client.write_file("receipts/photo.jpg", b"photo")

    assert synced_sizes == [5]
