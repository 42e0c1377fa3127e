from fastapi import APIRouter

from shiftbell.reports.inspection.router import router as inspection_router
from shiftbell.reports.roster_warnings_router import router as roster_warnings_router

router = APIRouter(tags=["reports"])
router.include_router(inspection_router)
router.include_router(roster_warnings_router)
