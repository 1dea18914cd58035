"""Content negotiation from the Accept and Accept-Language headers."""

import re

from fastapi import Request

from damla.core.languages import DEFAULT_LANGUAGE, Language

NEGOTIATED_HEADERS = "Accept, Accept-Language"
QUALITY_PATTERN = re.compile(r"\bq=([01](?:\.[0-9]*)?)")
# These crawlers send `Accept: */*`, like API clients, but need the HTML for its preview tags.
LINK_PREVIEW_AGENT_PATTERN = re.compile(
    "Discordbot|facebookexternalhit|LinkedInBot|Slackbot|TelegramBot|Twitterbot|WhatsApp"
)


def negotiate_language(request: Request) -> Language:
    """Return the first supported language of `?lang` and then Accept-Language, or English."""
    accepted_tags = _parse_accept_header(request.headers.get("Accept-Language", ""))
    for tag in [request.query_params.get("lang", ""), *accepted_tags]:
        code = tag.partition("-")[0]
        if code in list(Language):
            return Language(code)
    return DEFAULT_LANGUAGE


def is_html_preferred(request: Request) -> bool:
    for media_type in _parse_accept_header(request.headers.get("Accept", "")):
        if media_type in ("text/html", "application/json"):
            return media_type == "text/html"
    return bool(LINK_PREVIEW_AGENT_PATTERN.search(request.headers.get("User-Agent", "")))


def _parse_accept_header(header: str) -> list[str]:
    """Return the acceptable values of `header`, highest quality first."""
    qualities = {}
    for entry in header.lower().split(","):
        value, _, parameters = entry.partition(";")
        quality_match = QUALITY_PATTERN.search(parameters)
        qualities[value.strip()] = float(quality_match[1]) if quality_match else 1.0
    acceptable_values = [value for value, quality in qualities.items() if quality > 0]
    return sorted(acceptable_values, key=lambda value: -qualities[value])
