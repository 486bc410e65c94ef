from fastapi import APIRouter

from lentur.back_office.guards import OWNER_ONLY

router = APIRouter(prefix="/privacy", dependencies=OWNER_ONLY)
