from fastapi import APIRouter

from shiftbell.reports.inspection.router import router as inspection_router

router = APIRouter(tags=["reports"])
router.include_router(inspection_router)
