from decimal import Decimal
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.helpers import format_instant
from tests.inventory.helpers import (
    add_item,
    get_on_hand,
    list_movements,
    post_count,
    post_decision,
    post_movement,
    post_reversal,
    post_waste,
)

QUANTITIES = st.decimals(min_value="0.001", max_value=20, places=3)
TIMES = st.integers(min_value=10, max_value=59).map("10:{}".format)
PROPERTY_SETTINGS = settings(
    max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


@pytest.fixture(autouse=True)
def set_sync_time(clock):
    clock.set_time(format_instant("12:00"))


async def apply_operation(venue, item_id, operation, qty, time):
    if operation == "count":
        await post_count(venue.supervisor, {item_id: float(qty)}, time=time)
    elif operation == "receive":
        await post_movement(venue.supervisor, item_id, "receive", float(qty), time=time)
    else:
        movement = (await post_waste(venue.staff, item_id, float(qty), time=time)).json()
        if operation == "reversed_waste":
            await post_reversal(venue.staff, movement["id"])
        elif movement["reviewStatus"]:
            await post_decision(venue.manager, movement["id"])


def replay_in_time_order(operations):
    on_hand = Decimal(10)
    for operation, qty, _ in sorted(operations, key=lambda entry: entry[2]):
        results = {"count": qty, "receive": on_hand + qty, "waste": on_hand - qty}
        on_hand = results.get(operation, on_hand)
    return on_hand


@PROPERTY_SETTINGS
@given(
    st.lists(
        st.tuples(
            st.sampled_from(["receive", "waste", "reversed_waste", "count"]), QUANTITIES, TIMES
        ),
        min_size=3,
        max_size=8,
        unique_by=lambda entry: entry[2],
    )
)
async def test_on_hand_is_the_sum_of_movements_in_any_order_of_arrival(venue, operations):
    item_id = await add_item(venue, name=uuid4().hex)

    for operation in operations:
        await apply_operation(venue, item_id, *operation)

    movements = await list_movements(venue, item_id)
    on_hand = Decimal(str(await get_on_hand(venue, item_id)))
    assert on_hand == sum(Decimal(str(movement["qty"])) for movement in movements)
    assert on_hand == replay_in_time_order(operations)
