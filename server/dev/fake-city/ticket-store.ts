import { randomUUID } from 'node:crypto';
import type { ParsedUrlQuery } from 'node:querystring';
import type { ClosureReason } from '../../src/modules/reports/closure-reason.js';

const FIRST_TICKET_ID = 202_000_000_000;
const TICKET_ID_EPOCH_MS = Date.UTC(2026, 0, 1);

/** The prefixes are San Francisco's; the staff text after them is invented. */
export const CLOSURE_NOTES: Record<ClosureReason, string> = {
  resolved: 'Case Resolved. A crew completed the work.',
  duplicate: 'Case is a Duplicate. An earlier request covers this location.',
  transferred: 'Case Transferred. Sent to the responsible department.',
  not_found: 'Unable to Locate. The crew found nothing at this address.',
  no_action: 'Case Cancelled. Deferred to scheduled maintenance.',
  other: 'See work order 4471.',
};

export interface Ticket {
  token: string;
  /** Null while the tracking number is pending. */
  id: string | null;
  /** Replaces the fake city's own delay for this ticket. */
  idDelayMs?: number;
  status: 'open' | 'closed';
  statusNotes: string | null;
  serviceCode: string;
  description: string;
  address: string | null;
  lat: number;
  lng: number;
  requestedAt: Date;
  updatedAt: Date;
  /** The POST form as received. */
  fields: ParsedUrlQuery;
  /** The bytes fetched from `media_url`. */
  photo: Buffer | null;
}

export type NewTicket = Pick<Ticket, 'serviceCode' | 'lat' | 'lng'> & Partial<Ticket>;

export interface TicketStore {
  /** Adds an open ticket with a tracking number, unless `ticket` says otherwise. */
  addTicket: (ticket: NewTicket) => Ticket;
  closeTicket: (token: string, reason: ClosureReason) => Ticket;
  /** Returns the tickets, oldest first. */
  getTickets: () => Ticket[];
  deleteTickets: () => void;
}

export function createTicketStore(getIdDelayMs: () => number): TicketStore {
  const tickets: Ticket[] = [];
  let lastId = 0;

  // Ids follow the clock, so a restarted fake repeats none that the database already holds.
  function createId(): string {
    const clockId = FIRST_TICKET_ID + Math.floor((Date.now() - TICKET_ID_EPOCH_MS) / 10);
    lastId = Math.max(lastId + 1, clockId);
    return String(lastId);
  }

  function assignDueIds(): void {
    const now = new Date();
    for (const ticket of tickets) {
      const ageMs = now.getTime() - ticket.requestedAt.getTime();
      if (ticket.id === null && ageMs >= (ticket.idDelayMs ?? getIdDelayMs())) {
        ticket.id = createId();
        ticket.updatedAt = now;
      }
    }
  }

  return {
    addTicket(newTicket) {
      const requestedAt = newTicket.requestedAt ?? new Date();
      const ticket: Ticket = {
        token: randomUUID(),
        id: createId(),
        status: 'open',
        statusNotes: null,
        description: '',
        address: null,
        requestedAt,
        updatedAt: requestedAt,
        fields: {},
        photo: null,
        ...newTicket,
      };
      tickets.push(ticket);
      return ticket;
    },

    closeTicket(token, reason) {
      const ticket = tickets.find((candidate) => candidate.token === token);
      if (!ticket) throw new Error(`No ticket has token "${token}"`);
      ticket.id ??= createId();
      ticket.status = 'closed';
      ticket.statusNotes = CLOSURE_NOTES[reason];
      ticket.updatedAt = new Date();
      return ticket;
    },

    getTickets() {
      assignDueIds();
      return [...tickets];
    },

    deleteTickets() {
      tickets.length = 0;
    },
  };
}
