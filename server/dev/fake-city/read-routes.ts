import { type Request, Router } from 'express';
import { z } from 'zod';
import type { FaultContext } from './faults.js';
import { FAKE_SERVICES, findFakeService } from './services.js';
import type { Ticket, TicketStore } from './ticket-store.js';
import {
  formatService,
  formatServiceDefinition,
  formatTicket,
  formatTicketReference,
  sendError,
} from './wire-format.js';

const DEFAULT_PAGE_SIZE = 50;

// Like the city, ignores every other parameter, location filters included.
const listQuerySchema = z.object({
  page: z.coerce.number().int().min(1).catch(1),
  page_size: z.coerce.number().int().min(1).catch(DEFAULT_PAGE_SIZE),
  start_date: z.coerce.date().catch(new Date(0)),
});

export function createReadRouter(store: TicketStore, { getCallFault }: FaultContext): Router {
  const router = Router();

  function findTicket(idOrToken: string): Ticket | undefined {
    return store.getTickets().find(({ id, token }) => id === idOrToken || token === idOrToken);
  }

  function formatRecord(ticket: Ticket, request: Request): object {
    const description =
      getCallFault(request) === 'changed_whitespace'
        ? ticket.description.replace(/\s+/g, '\r\n')
        : ticket.description;
    return formatTicket({ ...ticket, description }, `http://${request.host}`);
  }

  router.get('/services.json', (_request, response) => {
    response.json(FAKE_SERVICES.map(formatService));
  });

  router.get('/services/:code.json', (request, response) => {
    const service = findFakeService(request.params.code);
    if (service) response.json(formatServiceDefinition(service));
    else sendError(response, 404, `Invalid service code ${request.params.code}`);
  });

  router.get('/requests.json', (request, response) => {
    const query = listQuerySchema.parse(request.query);
    const pageSize =
      getCallFault(request) === 'ignored_page_size' ? DEFAULT_PAGE_SIZE : query.page_size;
    const tickets = store
      .getTickets()
      .filter((ticket) => ticket.requestedAt >= query.start_date)
      .reverse()
      .sort((a, b) => b.updatedAt.getTime() - a.updatedAt.getTime())
      .slice((query.page - 1) * pageSize, query.page * pageSize);
    response.json(tickets.map((ticket) => formatRecord(ticket, request)));
  });

  router.get('/requests/:id.json', (request, response) => {
    const ticket = findTicket(request.params.id);
    if (ticket) response.json([formatRecord(ticket, request)]);
    else sendError(response, 404, `No request has id or token ${request.params.id}`);
  });

  router.get('/tokens/:token.json', (request, response) => {
    const ticket = findTicket(request.params.token);
    const isHidden = ticket?.id === null && getCallFault(request) === 'pending_token_404';
    if (ticket && !isHidden) response.json([formatTicketReference(ticket)]);
    else sendError(response, 404, `No request has token ${request.params.token}`);
  });

  router.get('/media/:token.jpg', (request, response) => {
    const photo = findTicket(request.params.token)?.photo;
    if (photo) response.type('jpeg').send(photo);
    else response.sendStatus(404);
  });

  return router;
}
