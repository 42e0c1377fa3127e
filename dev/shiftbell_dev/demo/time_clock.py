from shiftbell_dev.demo.hotel import DemoHotel


async def seed_time_clock(hotel: DemoHotel) -> None:
    pass
