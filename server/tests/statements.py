from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def capture_statements(app):
    """Yield a list that receives each SQL statement that `app` executes."""
    statements = []

    def append_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(app.state.engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(app.state.engine, "before_cursor_execute", append_statement)
