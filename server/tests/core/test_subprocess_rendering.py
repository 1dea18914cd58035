import os
import signal
from functools import partial

import pytest
from anyio import BrokenWorkerProcess
from fastapi import FastAPI
from fastapi.testclient import TestClient

from damla.core.subprocess_rendering import SubprocessPdfResponse

NULL_SIGNAL = 0


def render_after_signal(signal_number):
    os.kill(os.getpid(), signal_number)
    return b"%PDF"


@pytest.fixture
def request_pdf():
    app = FastAPI()

    @app.get("/{signal_number}")
    def download_pdf(signal_number: int):
        return SubprocessPdfResponse(partial(render_after_signal, signal_number), "test.pdf")

    with TestClient(app) as client:
        yield lambda signal_number: client.get(f"/{signal_number}")


def test_rendering_completes_after_sigterm(request_pdf):
    assert request_pdf(signal.SIGTERM).content == b"%PDF"


def test_killed_subprocess_is_replaced(request_pdf):
    with pytest.raises(BrokenWorkerProcess):
        request_pdf(signal.SIGKILL)

    assert request_pdf(NULL_SIGNAL).content == b"%PDF"
