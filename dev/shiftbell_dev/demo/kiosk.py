from datetime import timedelta

from shiftbell.auth.models import Kiosk
from shiftbell_dev.demo.hotel import DemoHotel

AGE_IN_DAYS_BY_NAME = {"Back door tablet": 40, "Housekeeping office": 12}


async def seed_kiosk(hotel: DemoHotel) -> None:
    context = hotel.context
    context.session.add_all(
        Kiosk(venue_id=context.venue.id, name=name, created_at=context.now - timedelta(days=age))
        for name, age in AGE_IN_DAYS_BY_NAME.items()
    )
