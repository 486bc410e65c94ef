from fastapi import APIRouter

from lentur.inbox import media_router, thread_router

router = APIRouter()
router.include_router(thread_router.router)
router.include_router(media_router.router)
