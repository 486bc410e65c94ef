from fastapi import APIRouter

from lentur.back_office.guards import OWNER_ONLY

router = APIRouter(prefix="/card-packages", dependencies=OWNER_ONLY)
