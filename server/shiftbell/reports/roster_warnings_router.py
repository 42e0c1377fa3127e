from fastapi import APIRouter

from shiftbell.reports import roster_warnings
from shiftbell.reports.schemas import RosterWarning
from shiftbell.roster.schemas import RosterRangeQuery
from shiftbell.venues.access import SupervisorContext

router = APIRouter()


@router.get("/reports/roster-warnings")
async def list_roster_warnings(
    context: SupervisorContext, query: RosterRangeQuery
) -> list[RosterWarning]:
    return await roster_warnings.list_roster_warnings(context, query)
