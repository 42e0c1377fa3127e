from shiftbell_dev.demo.hotel import DemoHotel


async def seed_notifications(hotel: DemoHotel) -> None:
    pass
