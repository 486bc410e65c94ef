"""Writing XLSX files off the event loop, with one batch of rows in memory at a time."""

import asyncio
import enum
from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import IO

import xlsxwriter
from xlsxwriter.worksheet import Worksheet

HEADER_STYLE = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#111111"}


class CellFormat(enum.StrEnum):
    """The values are Excel number formats."""

    TEXT = "@"
    COUNT = "0"
    DECIMAL = "0.0"
    PERCENT = "0%"
    RUPIAH = '"Rp" #,##0;-"Rp" #,##0'
    DATE = "d mmm yyyy"
    MONTH = "mmm yyyy"
    DATETIME = "d mmm yyyy hh:mm"


@dataclass(frozen=True)
class Column:
    heading: str
    cell_format: CellFormat = CellFormat.TEXT
    width: int = 18


class Sheet:
    def __init__(self, worksheet: Worksheet, columns: Sequence[Column]) -> None:
        self.worksheet = worksheet
        self.columns = columns
        self.row_count = 1

    async def append_rows(self, rows: Iterable[Sequence[object]]) -> None:
        """Append `rows`, which a worker thread iterates. None leaves a cell empty."""
        await asyncio.to_thread(self.write_rows, rows)

    def write_rows(self, rows: Iterable[Sequence[object]]) -> None:
        for row in rows:
            for column_index, (column, value) in enumerate(zip(self.columns, row, strict=True)):
                if value is None:
                    continue
                # `write` would turn text such as "=1+1", "{=A1}" or a URL into a formula or link.
                if column.cell_format is CellFormat.TEXT:
                    self.worksheet.write_string(self.row_count, column_index, str(value))
                else:
                    self.worksheet.write(self.row_count, column_index, value)
            self.row_count += 1
        self.worksheet.autofilter(0, 0, self.row_count - 1, len(self.columns) - 1)


class Workbook:
    def __init__(self, output_file: IO[bytes]) -> None:
        self.workbook = xlsxwriter.Workbook(output_file, {"constant_memory": True})

    def add_sheet(self, name: str, columns: Sequence[Column]) -> Sheet:
        worksheet = self.workbook.add_worksheet(name)
        header_format = self.workbook.add_format(HEADER_STYLE)
        for index, column in enumerate(columns):
            cell_format = self.workbook.add_format({"num_format": column.cell_format.value})
            worksheet.set_column(index, index, column.width, cell_format)
            worksheet.write_string(0, index, column.heading, header_format)
        worksheet.freeze_panes(1, 0)
        return Sheet(worksheet, columns)


@asynccontextmanager
async def open_workbook(output_file: IO[bytes]) -> AsyncIterator[Workbook]:
    workbook = Workbook(output_file)
    try:
        yield workbook
    finally:
        # Closing also removes the sheets' temporary files.
        await asyncio.to_thread(workbook.workbook.close)
