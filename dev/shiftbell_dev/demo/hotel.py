from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from io import BytesIO
from random import Random
from uuid import UUID, uuid4

from PIL import Image

from shiftbell.core.local_time import get_instant, get_week_start
from shiftbell.photos.service import store_photo
from shiftbell.venues.context import VenueContext
from shiftbell.venues.models import Department, Member
from shiftbell_dev.demo.people import Person

HISTORY_WEEK_COUNT = 6


@dataclass(frozen=True, kw_only=True)
class DemoHotel:
    """What each feature's seed function receives."""

    # The owner's context at the time of seeding.
    context: VenueContext
    departments_by_name: dict[str, Department]
    members_by_name: dict[str, Member]
    # Seeded per feature, so a change to one feature's data leaves the others' as it is.
    random: Random

    @property
    def history_start_date(self) -> date:
        week_start = get_week_start(self.context.today, self.context.venue.week_start_day)
        return week_start - timedelta(weeks=HISTORY_WEEK_COUNT)

    def get_member(self, person: Person) -> Member:
        return self.members_by_name[person.name]

    def get_instant(self, local_date: date, local_time: time) -> datetime:
        return get_instant(local_date, local_time, self.context.venue.zone)

    def create_context(self, member: Member, now: datetime) -> VenueContext:
        """Return a context in which a service call acts as `member` at the time `now`."""
        return replace(self.context, member=member, now=now)

    async def store_image(self, image: Image.Image) -> UUID:
        """Store `image` as a photo of the venue, and return its id."""
        content = BytesIO()
        image.save(content, "JPEG")
        photo_id = uuid4()
        await store_photo(self.context, photo_id, content.getvalue())
        return photo_id
