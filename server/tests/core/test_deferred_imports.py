import subprocess
import sys

from dev.settings import SERVER_DIRECTORY


def test_api_starts_without_pdf_and_migration_libraries():
    script = "import sys, damla.app, damla.cli; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert {"fpdf", "alembic"}.isdisjoint(output.split())
