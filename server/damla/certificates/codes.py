from damla.core.settings import Settings

VERIFY_CODE_LENGTH = 10


def build_verify_url(settings: Settings, verify_code: str) -> str:
    return f"{settings.public_url}/verify/{verify_code}"


def format_verify_code(verify_code: str) -> str:
    """Split `verify_code` into two groups for display: `8H3KQ 7MX2D`."""
    group_length = VERIFY_CODE_LENGTH // 2
    return f"{verify_code[:group_length]} {verify_code[group_length:]}"
