from damla.core.codes import generate_code

TICKET_CODE_LENGTH = 12
TICKET_CODE_GROUP_LENGTH = 4


def generate_ticket_code() -> str:
    return generate_code(TICKET_CODE_LENGTH)


def format_ticket_code(ticket_code: str) -> str:
    """Split `ticket_code` into groups for display: `K7QM 4XD2 9TRW`."""
    offsets = range(0, len(ticket_code), TICKET_CODE_GROUP_LENGTH)
    return " ".join(ticket_code[offset : offset + TICKET_CODE_GROUP_LENGTH] for offset in offsets)
