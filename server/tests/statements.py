from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(resources):
    """Yield a list that collects every SQL statement that the app runs inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(resources.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(resources.engine.sync_engine, "before_cursor_execute", record_statement)
