from io import BytesIO

from fastapi import UploadFile

from damla.core.jobs import get_session_gateways
from damla.data_library.items import create_item
from damla.data_library.models import PlatformDimension
from damla.data_library.platform_totals import build_platform_totals_insert
from damla.data_library.schemas import LibraryFileCreate, LibraryItemFields, LibraryLinkCreate
from dev.sample_data.context import DATA_DIRECTORY, SeedContext, load_records

SAMPLE_FILE_PATH = DATA_DIRECTORY / "litter_counts.csv"


class LinkRecord(LibraryItemFields):
    organisation: str


def seed_data_library(context: SeedContext) -> None:
    """Runs after every step that records activities."""
    for key, record in load_records("library_links.toml", LinkRecord).items():
        fields = {"url": f"https://library.example/{key}", "year": context.now.year - 1}
        body = LibraryLinkCreate.model_validate(dict(record) | fields)
        create_item(context.session, context.organisations[record.organisation], body)
    _add_file(context)
    for dimension in PlatformDimension:
        context.session.execute(build_platform_totals_insert(dimension, context.now))


def _add_file(context: SeedContext) -> None:
    organisation, content = context.organisations["blue_coast"], SAMPLE_FILE_PATH.read_bytes()
    body = LibraryFileCreate(
        title="Litter counts by beach",
        source=organisation.name,
        year=context.now.year - 1,
        tags=["marine litter", "survey"],
        file=UploadFile(BytesIO(content), size=len(content), filename=SAMPLE_FILE_PATH.name),
    )
    item = create_item(context.session, organisation, body)
    get_session_gateways(context.session).storage.save(item.file_key, content)
