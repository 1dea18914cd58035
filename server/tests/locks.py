"""Runs requests in a fixed order against the locks of an uncommitted transaction."""

from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from dev.stack.processes import wait_until

COUNT_BLOCKED_TRANSACTIONS = text("""
    SELECT count(*) FROM pg_locks WHERE NOT granted AND pid IN (
        SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE datname = current_database()
    )
""")


def run_across_commit(session, *functions):
    """Start `functions` on threads, commit `session`, and return their results.

    Each step waits until the functions before it have either returned or blocked on a lock.
    """
    futures = []

    def are_all_done_or_blocked():
        running_count = sum(not future.done() for future in futures)
        return session.scalar(COUNT_BLOCKED_TRANSACTIONS) == running_count

    with ThreadPoolExecutor(len(functions)) as executor:
        try:
            for function in functions:
                futures.append(executor.submit(function))
                wait_until(are_all_done_or_blocked)
        finally:
            session.commit()
    return [future.result() for future in futures]
