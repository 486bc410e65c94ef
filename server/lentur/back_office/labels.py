"""The owner's words for the enumerations that several sections show."""

from lentur.auth.models import Role
from lentur.payments.models import STUDIO_PAYMENT_METHODS, PaymentMethod
from lentur.schedule.models import ClassType
from lentur.schemas import Language

ROLE_LABELS = {Role.OWNER: "Owner", Role.FRONT_DESK: "Front desk", Role.TRAINER: "Trainer"}
CLASS_TYPE_LABELS = {ClassType.GROUP: "Group", ClassType.PRIVATE: "Private", ClassType.KIDS: "Kids"}
LANGUAGE_LABELS = {Language.INDONESIAN: "Indonesian", Language.ENGLISH: "English"}

PAYMENT_METHOD_LABELS = {
    PaymentMethod.CASH: "Cash",
    PaymentMethod.QRIS: "QRIS",
    PaymentMethod.TRANSFER: "Transfer",
    PaymentMethod.BANK_CARD: "Bank card",
    PaymentMethod.APP_STORE: "App store",
}
STUDIO_PAYMENT_METHOD_LABELS = {
    method: PAYMENT_METHOD_LABELS[method] for method in STUDIO_PAYMENT_METHODS
}
