from fastapi import APIRouter

router = APIRouter(prefix="/member-cards")
