from contextlib import contextmanager

from sqlalchemy import event

from tests.apps import list_engines


@contextmanager
def capture_statements(app):
    """Yield a list that receives each SQL statement that `app` executes."""
    statements = []

    def append_statement(statement, **_arguments):
        statements.append(statement)

    for engine in list_engines(app):
        event.listen(engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        for engine in list_engines(app):
            event.remove(engine, "before_cursor_execute", append_statement)
