"""Venues and members for tests, inserted directly. Feature data is created through the API."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from httpx import ASGITransport, AsyncClient

from shiftbell.auth.hashing import hash_password
from shiftbell.auth.models import AuthSession, Kiosk, User
from shiftbell.auth.tokens import TokenKind, encode_token
from shiftbell.core.database import open_transaction
from shiftbell.team.models import MemberRate
from shiftbell.venues.models import Department, Member, Role, Venue, VenueType
from shiftbell.venues.pins import set_pin

# A Tuesday. London is on UTC in January.
START_TIME = datetime(2027, 1, 12, 9, 0, tzinfo=UTC)


@dataclass
class SettableClock:
    now: datetime = START_TIME

    def __call__(self):
        return self.now

    def set_time(self, iso_time):
        self.now = datetime.fromisoformat(iso_time).astimezone(UTC)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class ApiClient(AsyncClient):
    """An HTTP client. A signed-in one also knows its `token`, `user_id` and `member_id`."""

    def __init__(self, app, *, token=None, venue_id=None, user_id=None, member_id=None):
        super().__init__(transport=ASGITransport(app), base_url="http://test")
        self.token, self.user_id, self.member_id = token, user_id, member_id
        if token:
            self.headers["Authorization"] = f"Bearer {token}"
        if venue_id:
            self.headers["X-Venue-Id"] = venue_id


class VenueFixture:
    """A venue with a Kitchen department and a client for each role. Ids are strings."""

    def __init__(self, app):
        self.app = app
        self.id = str(uuid4())

    @classmethod
    async def create(cls, app, **columns):
        venue = cls(app)
        defaults = {"name": "Test Hotel", "timezone": "Europe/London", "currency": "GBP"}
        await venue.insert_records(
            Venue(
                id=UUID(venue.id), type=VenueType.HOTEL, created_at=START_TIME, **defaults | columns
            )
        )
        venue.department_id = await venue.add_department("Kitchen")
        venue.owner = await venue.add_member("owner", "Olivia Owner")
        venue.manager = await venue.add_member("manager", "Marco Manager")
        venue.supervisor = await venue.add_member("supervisor", "Sofia Supervisor")
        venue.staff = await venue.add_member("staff", "Sam Staff")
        return venue

    async def insert_records(self, *records):
        async with open_transaction(self.app.state.engine) as session:
            for record in records:
                session.add(record)
                await session.flush()

    async def update_record(self, model, record_id, **columns):
        async with open_transaction(self.app.state.engine) as session:
            record = await session.get_one(model, UUID(record_id))
            for name, value in columns.items():
                setattr(record, name, value)

    async def add_department(self, name):
        department = Department(venue_id=UUID(self.id), name=name, color="#ea580c")
        await self.insert_records(department)
        return str(department.id)

    async def add_member(self, role="staff", name="Casey Cook", *, department_ids=None, pin=None):
        user = User(
            id=uuid4(), email=f"{uuid4().hex}@example.com", display_name=name, created_at=START_TIME
        )
        auth_session = AuthSession(id=uuid4(), user_id=user.id, created_at=START_TIME)
        if department_ids is None:
            department_ids = [self.department_id]
        member = Member(
            id=uuid4(),
            venue_id=UUID(self.id),
            user_id=user.id,
            display_name=name,
            role=Role(role),
            department_ids=[UUID(department_id) for department_id in department_ids],
            created_at=START_TIME,
        )
        set_pin(self.app.state.settings, member, pin)
        await self.insert_records(user, auth_session, member)
        return ApiClient(
            self.app,
            token=encode_token(self.app.state.settings, TokenKind.SESSION, auth_session.id),
            venue_id=self.id,
            user_id=str(user.id),
            member_id=str(member.id),
        )

    async def set_password(self, client, password):
        password_hash = await hash_password(self.app.state.settings, password)
        await self.update_record(User, client.user_id, password_hash=password_hash)

    async def add_rate(self, client, hourly_rate, effective_date="2027-01-01"):
        await self.insert_records(
            MemberRate(
                venue_id=UUID(self.id),
                member_id=UUID(client.member_id),
                effective_date=date.fromisoformat(effective_date),
                hourly_rate=Decimal(hourly_rate),
            )
        )

    async def add_kiosk(self, *, member_id=None, pin=None):
        """Return a client for a new kiosk, acting for `member_id` under `pin` if they are given."""
        kiosk = Kiosk(venue_id=UUID(self.id), name="Staff entrance", created_at=START_TIME)
        await self.insert_records(kiosk)
        token = encode_token(self.app.state.settings, TokenKind.KIOSK, kiosk.id)
        client = ApiClient(self.app, token=token, venue_id=self.id, member_id=member_id)
        if member_id:
            client.headers.update({"X-Member-Id": member_id, "X-Member-Pin": pin})
        return client
