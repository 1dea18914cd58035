from fastapi import Response


def build_download_headers(file_name: str) -> dict[str, str]:
    """`file_name` is ASCII and holds no user text."""
    return {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }


class PdfResponse(Response):
    """As a route's `response_class`, it declares the media type in OpenAPI."""

    media_type = "application/pdf"


def build_pdf_response(content: bytes, file_name: str) -> PdfResponse:
    return PdfResponse(content, headers=build_download_headers(file_name))
