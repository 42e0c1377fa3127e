from fastapi import APIRouter

from shiftbell.roster import absence_router, cover_router, shift_router

router = APIRouter(tags=["roster"])
router.include_router(shift_router.router)
router.include_router(cover_router.router)
router.include_router(absence_router.router)
