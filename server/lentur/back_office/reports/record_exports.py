"""Spreadsheets with one row for each booking or payment of a period."""

from collections.abc import Sequence
from typing import IO, Any

from sqlalchemy import Select, case, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from lentur.auth.models import Account
from lentur.back_office.labels import PAYMENT_METHOD_LABELS
from lentur.bookings.models import Booking, BookingStatus, CancelledBy, ServiceLine
from lentur.cards.models import MemberCard
from lentur.clock import get_current_time
from lentur.payments.models import Payment
from lentur.reports.cards import build_studio_or_store_condition
from lentur.reports.period import Period
from lentur.reports.workbook import CellFormat, Column, open_workbook
from lentur.schedule.models import ClassSession

BATCH_SIZE = 1000

Field = tuple[Column, Any]


async def export_bookings(session: AsyncSession, period: Period, output_file: IO[bytes]) -> None:
    """Export the bookings of the classes that start in `period`, cancelled ones included."""
    status = case(
        (Booking.status == BookingStatus.CHECKED_IN, "Checked in"),
        (Booking.cancelled_by == CancelledBy.CLIENT, "Cancelled by the client"),
        (Booking.status == BookingStatus.CANCELLED, "Cancelled by the studio"),
        (ClassSession.ends_at <= get_current_time(), "No-show"),
        else_="Confirmed",
    )
    extra = func.concat(ServiceLine.name, " × ", ServiceLine.qty)
    extras = select(
        func.array_to_string(func.array_agg(aggregate_order_by(extra, ServiceLine.name)), ", ")
    ).where(ServiceLine.booking_id == Booking.id)
    amount_owed = case((Booking.status == BookingStatus.CANCELLED, 0), else_=Booking.total)
    fields: list[Field] = [
        (Column("Starts", CellFormat.DATETIME), period.convert_to_local(ClassSession.starts_at)),
        (Column("Class", width=24), ClassSession.title),
        (Column("Trainer"), Account.name),
        (Column("Name", width=24), Booking.name),
        (Column("Phone"), Booking.phone),
        (Column("Email", width=28), Booking.email),
        (Column("People", CellFormat.COUNT, 10), Booking.party_size),
        (Column("Guests"), func.array_to_string(Booking.guest_names, ", ")),
        (Column("Extras"), extras.scalar_subquery()),
        (Column("Status", width=22), status),
        (Column("Credits used", CellFormat.COUNT, 14), Booking.credits_used),
        (Column("Total", CellFormat.RUPIAH), Booking.total),
        (Column("Paid", CellFormat.RUPIAH), Booking.paid_amount),
        (Column("Due", CellFormat.RUPIAH), amount_owed - Booking.paid_amount),
        (Column("Booked", CellFormat.DATETIME), period.convert_to_local(Booking.created_at)),
        (Column("Ticket code", width=26), Booking.code),
    ]
    source = (
        select(Booking)
        .join(Booking.class_session)
        .join(ClassSession.trainer)
        .where(
            ClassSession.studio_id == period.studio.id,
            period.build_condition(ClassSession.starts_at),
        )
        .order_by(ClassSession.starts_at, Booking.created_at)
    )
    await export_rows(session, "Bookings", fields, source, output_file)


async def export_payments(session: AsyncSession, period: Period, output_file: IO[bytes]) -> None:
    """Export the studio's payments and refunds, and the card payments made in the stores."""
    fields: list[Field] = [
        (Column("Taken", CellFormat.DATETIME), period.convert_to_local(Payment.taken_at)),
        (Column("Amount", CellFormat.RUPIAH), Payment.amount),
        (Column("Method"), case(PAYMENT_METHOD_LABELS, value=Payment.method)),
        (Column("For"), case((Payment.booking_id.is_(None), "Member card"), else_="Booking")),
        (Column("Class or card", width=24), func.coalesce(ClassSession.title, MemberCard.name)),
        (Column("Client", width=24), func.coalesce(Booking.name, MemberCard.owner_name)),
        (Column("Taken by"), Account.name),
        (Column("Ticket code", width=26), Booking.code),
    ]
    source = (
        select(Payment)
        .outerjoin(Booking, Booking.id == Payment.booking_id)
        .outerjoin(Booking.class_session)
        .outerjoin(MemberCard, MemberCard.id == Payment.member_card_id)
        .outerjoin(Payment.taken_by)
        .where(build_studio_or_store_condition(period))
        .order_by(Payment.taken_at)
    )
    await export_rows(session, "Payments", fields, source, output_file)


async def export_rows(
    session: AsyncSession,
    sheet_name: str,
    fields: Sequence[Field],
    source: Select[Any],
    output_file: IO[bytes],
) -> None:
    """Write `fields` of each row of `source`, reading through a server-side cursor."""
    statement = source.with_only_columns(
        *(expression for _, expression in fields), maintain_column_froms=True
    )
    result = await session.stream(statement)
    async with open_workbook(output_file) as workbook:
        sheet = workbook.add_sheet(sheet_name, [column for column, _ in fields])
        async for rows in result.partitions(BATCH_SIZE):
            await sheet.append_rows(rows)
