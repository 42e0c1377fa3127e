from shiftbell_dev.demo.hotel import DemoHotel


async def seed_roster(hotel: DemoHotel) -> None:
    pass
