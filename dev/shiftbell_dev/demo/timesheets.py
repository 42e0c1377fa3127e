from shiftbell_dev.demo.hotel import DemoHotel


async def seed_timesheets(hotel: DemoHotel) -> None:
    pass
