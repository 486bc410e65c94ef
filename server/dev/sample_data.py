"""The invented studios, people and weekly timetable that the seed inserts."""

from dataclasses import dataclass
from datetime import time

from lentur.schedule.models import ClassType

EVERY_DAY = range(7)
WEEKDAYS = range(5)
WEEKEND = (5, 6)


@dataclass(frozen=True)
class ClassFormat:
    title: str
    type: ClassType
    duration_min: int
    capacity: int
    price: int
    description: str


@dataclass(frozen=True)
class WeeklySlot:
    weekdays: range | tuple[int, ...]
    start_time: time
    class_format: ClassFormat
    trainer_name: str


@dataclass(frozen=True)
class SampleStudio:
    name: str
    timezone: str
    phone: str
    address: str
    slots: tuple[WeeklySlot, ...]


SUNRISE_MOBILITY = ClassFormat(
    "Sunrise Mobility",
    ClassType.GROUP,
    60,
    12,
    150_000,
    "Gentle joint circles and flowing stretches that wake up the whole body.",
)
DEEP_STRETCH = ClassFormat(
    "Deep Stretch",
    ClassType.GROUP,
    60,
    15,
    150_000,
    "Long, supported holds for hips, hamstrings and lower back. "
    "Good after surfing or a day at the desk.",
)
ASSISTED_STRETCH = ClassFormat(
    "One-to-One Assisted",
    ClassType.PRIVATE,
    50,
    1,
    550_000,
    "You relax on the table while a trainer stretches you, at your pace and for your goals.",
)
LITTLE_BENDERS = ClassFormat(
    "Little Benders",
    ClassType.KIDS,
    45,
    10,
    100_000,
    "Animal shapes, balance games and safe stretching for children aged 5 to 11.",
)
SPLITS_LAB = ClassFormat(
    "Splits Lab",
    ClassType.GROUP,
    60,
    12,
    175_000,
    "Active flexibility drills that build toward front and middle splits. All levels.",
)
DESK_RELEASE = ClassFormat(
    "Desk Release",
    ClassType.GROUP,
    45,
    14,
    135_000,
    "Neck, shoulders and hips, undone after a day of screens and traffic.",
)

STUDIOS = (
    SampleStudio(
        "Canggu",
        "Asia/Makassar",
        "+623618445120",
        "Jl. Pantai Batu Bolong No. 58, Canggu, Bali",
        (
            WeeklySlot(EVERY_DAY, time(7), SUNRISE_MOBILITY, "Dewi Pertiwi"),
            WeeklySlot(EVERY_DAY, time(9), DEEP_STRETCH, "Made Wirawan"),
            WeeklySlot(EVERY_DAY, time(11), ASSISTED_STRETCH, "Sari Lestari"),
            WeeklySlot(WEEKDAYS, time(15, 30), LITTLE_BENDERS, "Dewi Pertiwi"),
            WeeklySlot(WEEKDAYS, time(17, 30), SPLITS_LAB, "Made Wirawan"),
        ),
    ),
    SampleStudio(
        "Kemang",
        "Asia/Jakarta",
        "+62217190455",
        "Jl. Kemang Raya No. 24, Jakarta Selatan",
        (
            WeeklySlot(WEEKDAYS, time(6), SUNRISE_MOBILITY, "Rizky Pratama"),
            WeeklySlot(WEEKEND, time(10), LITTLE_BENDERS, "Nadia Hasan"),
            WeeklySlot(EVERY_DAY, time(12, 15), DESK_RELEASE, "Nadia Hasan"),
            WeeklySlot(EVERY_DAY, time(16), ASSISTED_STRETCH, "Rizky Pratama"),
            WeeklySlot(EVERY_DAY, time(19), DEEP_STRETCH, "Nadia Hasan"),
        ),
    ),
)

SERVICE_PRICES = {"Mat": 20_000, "Towel": 15_000}

# Name, credits, class type, included services, valid days, price.
CARD_PACKAGES = (
    ("Flex 5", 5, ClassType.GROUP, ("Mat",), 30, 650_000),
    ("Flex 10", 10, ClassType.GROUP, ("Mat", "Towel"), 60, 1_200_000),
    ("Kids 8", 8, ClassType.KIDS, ("Mat",), 60, 680_000),
    ("Private 4", 4, ClassType.PRIVATE, ("Mat", "Towel"), 90, 2_000_000),
)

CLIENT_NAMES = (
    "Ayu Kartika",
    "Budi Santoso",
    "Chloé Martin",
    "Dimas Saputra",
    "Emma de Vries",
    "Fajar Nugroho",
    "Gita Permata",
    "Hana Sato",
    "Intan Maharani",
    "Kadek Ayu",
    "Lukas Weber",
    "Maya Anggraini",
    "Putu Arya",
    "Rina Wijaya",
    "Tom Walker",
)
