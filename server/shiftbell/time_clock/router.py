from fastapi import APIRouter

router = APIRouter(tags=["time_clock"])
