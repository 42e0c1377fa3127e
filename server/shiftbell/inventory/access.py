from typing import Annotated

from fastapi import Depends

from shiftbell.core.errors import ForbiddenError
from shiftbell.venues.access import StaffContext
from shiftbell.venues.context import VenueContext


def has_stock_access(context: VenueContext) -> bool:
    return context.is_supervisor_or_above or context.venue.staff_can_manage_stock


def require_stock_access(context: VenueContext) -> None:
    if not has_stock_access(context):
        raise ForbiddenError("Only supervisors and managers can receive or count stock.")


async def resolve_stock_context(context: StaffContext) -> VenueContext:
    require_stock_access(context)
    return context


# A member who may receive and count stock.
StockContext = Annotated[VenueContext, Depends(resolve_stock_context)]
