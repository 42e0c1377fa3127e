from shiftbell_dev.demo.hotel import DemoHotel


async def seed_sops(hotel: DemoHotel) -> None:
    pass
