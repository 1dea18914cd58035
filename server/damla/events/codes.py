from damla.core.codes import generate_code

TICKET_CODE_LENGTH = 12


def generate_ticket_code() -> str:
    return generate_code(TICKET_CODE_LENGTH)


def format_ticket_code(ticket_code: str) -> str:
    """Split `ticket_code` into groups for display: `K7QM 4XD2 9TRW`."""
    return f"{ticket_code[:4]} {ticket_code[4:8]} {ticket_code[8:]}"
