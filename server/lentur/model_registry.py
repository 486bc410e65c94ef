"""The metadata of every table, for migrations."""

from importlib import import_module

from sqlalchemy import MetaData

from lentur.database import Base

PACKAGES_WITH_MODELS = (
    "auth",
    "bookings",
    "cards",
    "checkins",
    "devices",
    "inbox",
    "notifications",
    "payments",
    "privacy",
    "restore",
    "schedule",
    "studios",
    "waitlist",
)


def load_metadata() -> MetaData:
    for package_name in PACKAGES_WITH_MODELS:
        import_module(f"lentur.{package_name}.models")
    return Base.metadata
