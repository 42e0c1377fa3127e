from shiftbell_dev.demo.hotel import DemoHotel


async def seed_inventory(hotel: DemoHotel) -> None:
    pass
