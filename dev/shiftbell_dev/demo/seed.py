from dataclasses import replace
from datetime import datetime
from random import Random

from sqlalchemy import delete, select

from shiftbell.core.context import Context
from shiftbell.core.database import create_engine, open_transaction
from shiftbell.core.outbox_models import OutboxMessage
from shiftbell.core.settings import Settings
from shiftbell.venues.models import Venue
from shiftbell_dev.demo.checklists import seed_checklists
from shiftbell_dev.demo.inventory import seed_inventory
from shiftbell_dev.demo.kiosk import seed_kiosk
from shiftbell_dev.demo.notifications import seed_notifications
from shiftbell_dev.demo.posts import seed_posts
from shiftbell_dev.demo.roster import seed_roster
from shiftbell_dev.demo.sops import seed_sops
from shiftbell_dev.demo.team import create_hotel
from shiftbell_dev.demo.time_clock import seed_time_clock
from shiftbell_dev.demo.timesheets import seed_timesheets

# A feature may read the rows of those before it.
FEATURE_SEEDS = (
    seed_sops,
    seed_roster,
    seed_time_clock,
    seed_timesheets,
    seed_checklists,
    seed_inventory,
    seed_posts,
    seed_kiosk,
    seed_notifications,
)


async def seed_demo(context: Context) -> None:
    hotel = await create_hotel(context)
    for seed_feature in FEATURE_SEEDS:
        await seed_feature(replace(hotel, random=Random(seed_feature.__name__)))
        await context.session.flush()
    # Past events keep their inbox entries, and nothing is sent for them.
    user_ids = [member.user_id for member in hotel.members_by_name.values()]
    await context.session.execute(delete(OutboxMessage).where(OutboxMessage.user_id.in_(user_ids)))


async def seed_missing_demo(settings: Settings, now: datetime) -> None:
    """Seed the demo hotel, dated relative to `now`, unless the database already has a venue."""
    engine = create_engine(settings)
    try:
        async with open_transaction(engine) as session:
            if await session.scalar(select(Venue.id).limit(1)) is None:
                await seed_demo(Context(session=session, now=now, settings=settings))
    finally:
        await engine.dispose()
