"""The demo hotel's departments and people."""

from dataclasses import dataclass
from datetime import time
from decimal import Decimal

from shiftbell.venues.models import Role

PASSWORD = "harbour-demo"
PIN = "1234"

KITCHEN = "Kitchen"
FRONT_OF_HOUSE = "Front of house"
HOUSEKEEPING = "Housekeeping"
RECEPTION = "Reception"

DEPARTMENT_COLORS = {
    KITCHEN: "#ea580c",
    FRONT_OF_HOUSE: "#0284c7",
    HOUSEKEEPING: "#9333ea",
    RECEPTION: "#059669",
}

# Local start and end times. An end before the start is on the next day.
BREAKFAST = (time(6), time(14))
EARLY = (time(7), time(15, 30))
DAY = (time(9), time(17))
MIDDLE = (time(11), time(19))
LATE = (time(15), time(23))
BAR = (time(17), time(0, 30))
NIGHT = (time(23), time(7))


@dataclass(frozen=True)
class Person:
    name: str
    job_title: str
    department_name: str
    hourly_rate: Decimal
    shift_times: tuple[time, time]
    # The first of two consecutive days off; 0 is Monday, as in `date.weekday`.
    first_day_off: int
    role: Role = Role.STAFF
    login_name: str | None = None

    @property
    def email(self) -> str:
        return f"{self.login_name or self.name.split()[-1].lower()}@example.com"

    def works_on(self, weekday: int) -> bool:
        return (weekday - self.first_day_off) % 7 >= 2


OWNER = Person(
    "Helen Marsh", "Proprietor", RECEPTION, Decimal("24.00"), DAY, 5, Role.OWNER, "owner"
)
MANAGER = Person(
    "Daniel Reyes", "Manager", FRONT_OF_HOUSE, Decimal("21.00"), DAY, 6, Role.MANAGER, "manager"
)
SUPERVISOR = Person(
    "Marco Bellini",
    "Head chef",
    KITCHEN,
    Decimal("19.50"),
    MIDDLE,
    6,
    Role.SUPERVISOR,
    "supervisor",
)
STAFF = Person("Amara Okafor", "Sous chef", KITCHEN, Decimal("16.50"), EARLY, 5, login_name="staff")
LOGIN_PEOPLE = (OWNER, MANAGER, SUPERVISOR, STAFF)

# Somebody is rostered at every hour of every day.
PEOPLE = (
    *LOGIN_PEOPLE,
    Person("Ben Hartley", "Breakfast chef", KITCHEN, Decimal("14.00"), BREAKFAST, 2),
    Person("Mei Chen", "Chef de partie", KITCHEN, Decimal("13.75"), LATE, 3),
    Person("Yusuf Demir", "Chef de partie", KITCHEN, Decimal("13.75"), LATE, 0),
    Person("Callum Fraser", "Kitchen hand", KITCHEN, Decimal("12.25"), MIDDLE, 1),
    Person("Ines Carvalho", "Pastry chef", KITCHEN, Decimal("14.50"), BREAKFAST, 0),
    Person("Grace Adeyemi", "Head server", FRONT_OF_HOUSE, Decimal("15.50"), LATE, 0, Role.SUPERVISOR),
    Person("Lucía Moreno", "Server", FRONT_OF_HOUSE, Decimal("13.00"), EARLY, 3),
    Person("Tomasz Kowal", "Bartender", FRONT_OF_HOUSE, Decimal("13.00"), BAR, 1),
    Person("Ellie Watson", "Server", FRONT_OF_HOUSE, Decimal("12.50"), EARLY, 0),
    Person("Noah Campbell", "Server", FRONT_OF_HOUSE, Decimal("12.50"), LATE, 2),
    Person("Sana Malik", "Bartender", FRONT_OF_HOUSE, Decimal("13.00"), BAR, 6),
    Person("Rosa Ionescu", "Head housekeeper", HOUSEKEEPING, Decimal("15.00"), EARLY, 5, Role.SUPERVISOR),
    Person("Priya Nair", "Housekeeper", HOUSEKEEPING, Decimal("13.00"), DAY, 3),
    Person("Joe Sullivan", "Housekeeper", HOUSEKEEPING, Decimal("12.50"), DAY, 0),
    Person("Agnieszka Wiśniewska-Hughes", "Housekeeper", HOUSEKEEPING, Decimal("12.50"), DAY, 2, login_name="agnieszka"),
    Person("Kofi Mensah", "Linen porter", HOUSEKEEPING, Decimal("12.25"), MIDDLE, 6),
    Person("Isla Murray", "Head receptionist", RECEPTION, Decimal("15.00"), EARLY, 5, Role.SUPERVISOR),
    Person("Omar Haddad", "Receptionist", RECEPTION, Decimal("13.25"), LATE, 2),
    Person("Freya Lindqvist", "Receptionist", RECEPTION, Decimal("13.25"), EARLY, 1),
    Person("Victor Petrov", "Night porter", RECEPTION, Decimal("14.00"), NIGHT, 3),
    Person("Leon Baptiste", "Night porter", RECEPTION, Decimal("14.00"), NIGHT, 0),
)  # fmt: skip
