"""Renders a large document without delaying the API process's other requests."""

import os
import signal
from collections.abc import Callable

from anyio import CapacityLimiter, to_process
from starlette.types import Receive, Scope, Send

from damla.core.downloads import PdfResponse, build_pdf_response

SUBPROCESS_NICENESS = 10

# Each API process starts one subprocess on first use. Further documents wait for it.
_subprocess_limiter = CapacityLimiter(1)


class SubprocessPdfResponse(PdfResponse):
    """Calls the picklable `render` when it is sent, which is after the session is released.

    A thread would compete with every other request for the interpreter lock.
    """

    def __init__(self, render: Callable[[], bytes], file_name: str) -> None:
        super().__init__()
        self._render_pdf = render
        self._file_name = file_name

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        content = await to_process.run_sync(
            _render_in_subprocess, self._render_pdf, limiter=_subprocess_limiter
        )
        await build_pdf_response(content, self._file_name)(scope, receive, send)


def _render_in_subprocess(render: Callable[[], bytes]) -> bytes:
    # systemd signals all processes of a service. The API process ends this one when it exits.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    # Only root may decrease a niceness, so an inherited higher one stays.
    os.nice(max(0, SUBPROCESS_NICENESS - os.nice(0)))
    return render()
