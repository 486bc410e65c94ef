"""The entries of the sidebar."""

from dataclasses import dataclass

from lentur.auth.models import Account, Role


@dataclass(frozen=True)
class NavigationEntry:
    section: str
    label: str
    path: str
    icon: str
    is_owner_only: bool = False


NAVIGATION_ENTRIES = (
    NavigationEntry("today", "Today", "/admin/", "layout-dashboard"),
    NavigationEntry("schedule", "Schedule", "/admin/schedule", "calendar-days"),
    NavigationEntry("bookings", "Bookings", "/admin/bookings", "ticket"),
    NavigationEntry("inbox", "Inbox", "/admin/inbox", "message-circle"),
    NavigationEntry("trainers", "Trainers", "/admin/trainers", "users", True),
    NavigationEntry("services", "Services", "/admin/services", "package", True),
    NavigationEntry("card-packages", "Card packages", "/admin/card-packages", "tags", True),
    NavigationEntry("member-cards", "Member cards", "/admin/member-cards", "credit-card"),
    NavigationEntry("reports", "Reports", "/admin/reports", "chart-column", True),
    NavigationEntry("studios", "Studios", "/admin/studios", "map-pin", True),
    NavigationEntry("admins", "Admins", "/admin/admins", "key-round", True),
    NavigationEntry("privacy", "Privacy", "/admin/privacy", "shield-check", True),
)


def list_navigation_entries(admin: Account) -> list[NavigationEntry]:
    is_owner = admin.role == Role.OWNER
    return [entry for entry in NAVIGATION_ENTRIES if is_owner or not entry.is_owner_only]
