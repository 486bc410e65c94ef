from fastapi import APIRouter

from lentur.back_office.schedule import cancellation, closures, creation, editing, week

router = APIRouter()
for section in (week, creation, editing, cancellation, closures):
    router.include_router(section.router, prefix="/schedule")
