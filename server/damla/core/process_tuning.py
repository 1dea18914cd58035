import gc

from sqlalchemy.orm import configure_mappers

# At Python's default, selecting a city's donors or pushing to their sockets triggers full
# collections, each of which pauses the process.
GC_ALLOCATION_THRESHOLD = 20_000


def tune_process() -> None:
    """Call once in a production entry point, after its imports."""
    # Otherwise the first request or job pays for it.
    configure_mappers()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # Keeps the modules, routes and schemas out of later collections.
    gc.collect()
    gc.freeze()
