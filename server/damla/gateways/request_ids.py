from contextvars import ContextVar

# Set for each HTTP request. The jobs gateway passes it on, so a job's log lines carry it too.
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)
