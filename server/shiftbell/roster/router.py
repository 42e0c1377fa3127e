from fastapi import APIRouter

from shiftbell.roster import shift_router

router = APIRouter(tags=["roster"])
router.include_router(shift_router.router)
