import io
from uuid import uuid4

from PIL import Image


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    buffer = io.BytesIO()
    Image.new(mode, size).save(buffer, image_format, **save_options)
    return buffer.getvalue()


async def put_photo(client, content, photo_id=None):
    return await client.put(f"/photos/{photo_id or uuid4()}", files={"file": ("a.jpg", content)})


async def upload_photo(client, content=None):
    photo_id = str(uuid4())
    (await put_photo(client, content or build_image(), photo_id)).raise_for_status()
    return photo_id
