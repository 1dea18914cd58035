/** Split `ticketCode` into groups for display: `K7QM 4XD2 9TRW`. */
export function formatTicketCode(ticketCode: string): string {
  return ticketCode.replace(/.{4}(?=.)/g, '$& ');
}
