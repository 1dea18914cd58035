"""What a page consists of. Lengths are in millimetres, from the page's top left corner."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from damla.core.pdf.fonts import Font

Point = tuple[float, float]


@dataclass(frozen=True)
class Box:
    x: float
    y: float
    width: float
    height: float


@dataclass(frozen=True)
class TextLine:
    text: str
    box: Box
    fonts: Sequence[Font]
    """The main font, then its fallbacks."""
    size: float
    """In points."""
    color: str
    align: Literal["L", "C", "R"]
    is_right_to_left: bool


@dataclass(frozen=True)
class Rectangle:
    box: Box
    color: str
    corner_radius: float = 0


@dataclass(frozen=True)
class Polygon:
    points: Sequence[Point]
    color: str


@dataclass(frozen=True)
class Polyline:
    points: Sequence[Point]
    color: str
    width: float


@dataclass(frozen=True)
class QrCode:
    box: Box
    content: str


@dataclass(frozen=True)
class Link:
    box: Box
    url: str


Element = TextLine | Rectangle | Polygon | Polyline | QrCode | Link
