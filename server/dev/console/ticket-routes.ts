import { Router } from 'express';
import { z } from 'zod';
import { HttpError } from '../../src/http/http-error.js';
import { parseInput } from '../../src/http/route-handler.js';
import { latitudeSchema, longitudeSchema } from '../../src/http/schemas.js';
import { CLOSURE_REASONS } from '../../src/modules/reports/closure-reason.js';
import type { FakeCity } from '../fake-city/fake-city.js';
import { FAKE_SERVICES, findFakeService } from '../fake-city/services.js';
import type { Ticket } from '../fake-city/ticket-store.js';

const newTicketSchema = z.object({
  serviceCode: z.enum(FAKE_SERVICES.map(({ code }) => code)),
  lat: latitudeSchema,
  lng: longitudeSchema,
});
const closureSchema = z.object({ reason: z.enum(CLOSURE_REASONS) });

interface TicketResponse extends Pick<
  Ticket,
  'token' | 'id' | 'status' | 'statusNotes' | 'fields'
> {
  serviceName: string;
  photoUrl: string | null;
}

function serializeTicket(ticket: Ticket, host: string): TicketResponse {
  const { token, id, status, statusNotes, fields, serviceCode, photo } = ticket;
  const serviceName = findFakeService(serviceCode)?.name ?? serviceCode;
  const photoUrl = photo && `http://${host}/api/tickets/${token}/photo`;
  return { token, id, status, statusNotes, fields, serviceName, photoUrl };
}

export function createTicketRouter(fakeCity: FakeCity): Router {
  function getTicket(token: string): Ticket {
    const ticket = fakeCity.getTickets().find((candidate) => candidate.token === token);
    if (!ticket) throw new HttpError(404, 'not_found', `No ticket has token "${token}"`);
    return ticket;
  }

  return Router()
    .get('/api/tickets', (request, response) => {
      const tickets = fakeCity.getTickets().toReversed();
      response.json({ items: tickets.map((ticket) => serializeTicket(ticket, request.host)) });
    })
    .post('/api/tickets', (request, response) => {
      const ticket = fakeCity.addTicket(parseInput(newTicketSchema, request.body));
      response.status(201).json(serializeTicket(ticket, request.host));
    })
    .post('/api/tickets/:token/close', (request, response) => {
      const { token } = getTicket(request.params.token);
      const { reason } = parseInput(closureSchema, request.body);
      response.json(serializeTicket(fakeCity.closeTicket(token, reason), request.host));
    })
    .get('/api/tickets/:token/photo', (request, response) => {
      const { token, photo } = getTicket(request.params.token);
      if (!photo) throw new HttpError(404, 'not_found', `Ticket "${token}" has no photo`);
      response.type('jpeg').send(photo);
    });
}
