import tomllib
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from PIL import Image, ImageDraw, ImageFont
from pydantic import BaseModel

from shiftbell.posts.comments import create_comment
from shiftbell.posts.models import Post, PostKind, PostReadReceipt
from shiftbell.posts.permissions import select_audience
from shiftbell.posts.schemas import PostCommentCreate, PostCreate
from shiftbell.posts.service import create_post, set_fault_state
from shiftbell.venues.models import Member
from shiftbell_dev.demo.hotel import DemoHotel
from shiftbell_dev.demo.people import STAFF

COMMENT_INTERVAL = timedelta(minutes=20)
REPAIR_DURATION = timedelta(hours=20)
# Newer posts get no read receipt from the staff login.
STAFF_UNREAD_HOURS = 24


class DemoPost(BaseModel):
    kind: PostKind
    author: str
    department: str | None = None
    hours_ago: float
    title: str = ""
    body: str
    is_pinned: bool = False
    has_seating_plan: bool = False
    fixed_by: str | None = None
    read_share: float = 1
    comments: list[tuple[str, str]] = []


async def store_seating_plan(hotel: DemoHotel) -> UUID:
    image = Image.new("RGB", (1200, 900), "#f5efe3")
    draw = ImageDraw.Draw(image)
    font = ImageFont.load_default(44)
    draw.rounded_rectangle((330, 60, 870, 170), 20, fill="#1e1b4b")
    draw.text((600, 115), "Top table", "white", font, anchor="mm")
    for index in range(12):
        center = (195 + index % 4 * 270, 310 + index // 4 * 220)
        draw.circle(center, 78, "#fde68a" if index == 3 else "white", "#1e1b4b", width=4)
        draw.text(center, str(index + 1), "#1e1b4b", font, anchor="mm")
    return await hotel.store_image(image)


async def add_read_receipts(hotel: DemoHotel, entry: DemoPost, post: Post) -> None:
    session = hotel.context.session
    for member in await session.scalars(select_audience(post).order_by(Member.display_name)):
        has_read = hotel.random.random() < entry.read_share
        if member is hotel.get_member(STAFF):
            has_read = entry.hours_ago > STAFF_UNREAD_HOURS
        if has_read:
            delay = timedelta(hours=hotel.random.uniform(0, min(entry.hours_ago, 18)))
            session.add(
                PostReadReceipt(
                    post_id=post.id, member_id=member.id, read_at=post.created_at + delay
                )
            )


async def seed_post(hotel: DemoHotel, entry: DemoPost) -> None:
    members = hotel.members_by_name
    created_at = hotel.context.now - timedelta(hours=entry.hours_ago)
    fields = PostCreate(
        kind=entry.kind,
        department_id=hotel.departments_by_name[entry.department].id if entry.department else None,
        title=entry.title,
        body=entry.body,
        photo_id=await store_seating_plan(hotel) if entry.has_seating_plan else None,
        is_pinned=entry.is_pinned,
    )
    post = await create_post(hotel.create_context(members[entry.author], created_at), fields)
    await add_read_receipts(hotel, entry, post)

    for number, (author, body) in enumerate(entry.comments, start=1):
        context = hotel.create_context(members[author], created_at + number * COMMENT_INTERVAL)
        await create_comment(context, post.id, PostCommentCreate(body=body))
    if entry.fixed_by:
        context = hotel.create_context(members[entry.fixed_by], created_at + REPAIR_DURATION)
        await set_fault_state(context, post, is_fixed=True)


async def seed_posts(hotel: DemoHotel) -> None:
    content = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    for fields in content["posts"]:
        await seed_post(hotel, DemoPost.model_validate(fields))
