"""The demo hotel's departments and people."""

import csv
from datetime import time
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

from shiftbell.venues.models import Role

PASSWORD = "harbour-demo"
PIN = "1234"

KITCHEN = "Kitchen"
FRONT_OF_HOUSE = "Front of house"
HOUSEKEEPING = "Housekeeping"
RECEPTION = "Reception"

DEPARTMENT_COLORS = {
    KITCHEN: "#f97316",
    FRONT_OF_HOUSE: "#0ea5e9",
    HOUSEKEEPING: "#a855f7",
    RECEPTION: "#22c55e",
}


class Person(BaseModel, frozen=True):
    name: str
    email: str
    role: Role
    job_title: str
    department_name: str
    hourly_rate: Decimal
    # The usual local hours. An end before the start is on the next day.
    shift_start: time
    shift_end: time
    # The first of two consecutive days off; 0 is Monday, as in `date.weekday`.
    first_day_off: int

    def works_on(self, weekday: int) -> bool:
        return (weekday - self.first_day_off) % 7 >= 2


def load_people() -> list[Person]:
    lines = Path(__file__).with_suffix(".csv").read_text(encoding="utf-8").splitlines()
    return [Person.model_validate(row) for row in csv.DictReader(lines)]


# The usual hours cover every hour of every day.
PEOPLE = load_people()
LOGIN_PEOPLE = PEOPLE[:4]
OWNER, MANAGER, SUPERVISOR, STAFF = LOGIN_PEOPLE
