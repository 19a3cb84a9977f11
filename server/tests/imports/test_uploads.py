import os
from io import BytesIO
from uuid import uuid4

from stowline.imports.uploads import Upload, delete_abandoned_uploads


async def test_only_uploads_older_than_a_day_are_deleted(tmp_path):
    old_upload, new_upload = (Upload(tmp_path, uuid4(), uuid4()) for _ in range(2))
    old_upload.write(BytesIO(b"old"))
    new_upload.write(BytesIO(b"new"))
    os.utime(old_upload.path, (0, 0))

    await delete_abandoned_uploads(None, media_directory=tmp_path)

    assert (old_upload.path.exists(), new_upload.path.exists()) == (False, True)
