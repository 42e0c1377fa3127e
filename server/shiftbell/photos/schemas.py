from typing import Self
from uuid import UUID

from pydantic import model_validator

from shiftbell.core.schemas import ApiModel


class PhotoReference(ApiModel):
    """`photo_uri` is the photo's path on this API. It is derived from `photo_id`."""

    photo_id: UUID | None
    photo_uri: str | None = None

    @model_validator(mode="after")
    def derive_photo_uri(self) -> Self:
        self.photo_uri = f"/photos/{self.photo_id}" if self.photo_id else None
        return self
