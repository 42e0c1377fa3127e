from shiftbell_dev.demo.hotel import DemoHotel


async def seed_posts(hotel: DemoHotel) -> None:
    pass
