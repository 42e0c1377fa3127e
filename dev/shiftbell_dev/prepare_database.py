"""Creates, migrates and seeds the development database, then prints the test logins."""

import argparse
import asyncio
import sys

import psycopg

from shiftbell.core.settings import Settings, load_settings
from shiftbell.core.time_provider import get_system_time
from shiftbell_dev.demo.people import LOGIN_PEOPLE, PASSWORD, PIN
from shiftbell_dev.demo.seed import seed_missing_demo
from tests.database import create_missing_database, drop_database, migrate_database


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    settings = load_settings(Settings)

    try:
        if arguments.reset:
            drop_database(settings.database_url)
        create_missing_database(settings.database_url)
    except (psycopg.Error, ValueError) as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Start PostgreSQL and set DATABASE_URL to a database it may create ({cause}).")
    migrate_database(settings.database_url)
    asyncio.run(seed_missing_demo(settings, get_system_time()))

    print(f"Test logins (password {PASSWORD}, kiosk PIN {PIN}):")
    for person in LOGIN_PEOPLE:
        print(f"  {person.email:<24} {person.name}, {person.job_title}")


if __name__ == "__main__":
    main()
