from shiftbell_dev.demo.hotel import DemoHotel


async def seed_kiosk(hotel: DemoHotel) -> None:
    pass
