from fastapi import APIRouter

from lentur.back_office.guards import OWNER_ONLY

router = APIRouter(prefix="/reports", dependencies=OWNER_ONLY)
