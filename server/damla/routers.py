"""The router of each domain. Importing them also registers every model, job and error code."""

from fastapi import APIRouter

ROUTERS: list[APIRouter] = []
