from shiftbell_dev.demo.hotel import DemoHotel


async def seed_checklists(hotel: DemoHotel) -> None:
    pass
