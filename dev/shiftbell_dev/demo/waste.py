from shiftbell_dev.demo.hotel import DemoHotel


async def seed_waste(hotel: DemoHotel) -> None:
    pass
