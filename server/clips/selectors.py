import re
from dataclasses import dataclass

from django.core.files import File
from django.core.files.storage import storages

CONTENT_TYPE_BY_EXTENSION = {"m4a": "audio/mp4", "mp4": "video/mp4"}

# Admits no slash and no further dot, so a reference cannot leave the clip storage.
MEDIA_REF_PATTERN = re.compile(rf"^[a-z0-9-]{{1,100}}\.({'|'.join(CONTENT_TYPE_BY_EXTENSION)})$")


@dataclass(frozen=True)
class Clip:
    media_ref: str
    content_type: str
    size: int
    etag: str

    def open(self) -> File[bytes]:
        return storages["clips"].open(self.media_ref)


def find_clip(*, media_ref: str) -> Clip | None:
    storage = storages["clips"]
    match = MEDIA_REF_PATTERN.fullmatch(media_ref)
    if match is None or not storage.exists(media_ref):
        return None
    size = storage.size(media_ref)
    modified_at = storage.get_modified_time(media_ref)
    return Clip(
        media_ref=media_ref,
        content_type=CONTENT_TYPE_BY_EXTENSION[match[1]],
        size=size,
        etag=f'"{int(modified_at.timestamp()):x}-{size:x}"',
    )
