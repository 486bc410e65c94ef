"""Recording the SQL that a block of a test executes."""

from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(runtime):
    statements = []

    def record_statement(connection, cursor, statement, *other_arguments):
        statements.append(statement)

    event.listen(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(runtime.engine.sync_engine, "before_cursor_execute", record_statement)
