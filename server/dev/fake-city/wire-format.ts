import type { Response } from 'express';
import { type FakeService, findFakeService } from './services.js';
import type { Ticket } from './ticket-store.js';

export function formatService(service: FakeService): object {
  return {
    service_code: service.code,
    service_name: service.name,
    metadata: service.attributes.length > 0,
    type: 'batch',
    keywords: service.keywords.join(','),
    group: service.group,
  };
}

export function formatServiceDefinition(service: FakeService): object {
  return {
    service_code: service.code,
    attributes: service.attributes.map((attribute, index) => ({
      variable: true,
      code: attribute.code,
      datatype: attribute.datatype,
      datatype_description: attribute.datatypeDescription,
      required: attribute.required,
      order: index + 1,
      description: attribute.description,
      values: Object.entries(attribute.values ?? {}).map(([key, name]) => ({ key, name })),
    })),
  };
}

/** Like the city, omits empty fields and points `media_url` at its own copy of the photo. */
export function formatTicket(ticket: Ticket, origin: string): object {
  const record = {
    service_request_id: ticket.id,
    status: ticket.status,
    status_notes: ticket.statusNotes,
    service_name: findFakeService(String(ticket.fields.service_code ?? ticket.serviceCode))?.name,
    service_code: ticket.serviceCode,
    description: ticket.description,
    requested_datetime: ticket.requestedAt.toISOString(),
    updated_datetime: ticket.updatedAt.toISOString(),
    address: ticket.address,
    lat: ticket.lat,
    long: ticket.lng,
    media_url: ticket.photo && `${origin}/media/${ticket.token}.jpg`,
    token: ticket.token,
  };
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value));
}

export function formatTicketReference(ticket: Ticket): object {
  return { service_request_id: ticket.id ?? undefined, token: ticket.token };
}

export function sendError(response: Response, status: number, description: string): void {
  response.status(status).json([{ code: status, description }]);
}

export function sendFirewallPage(response: Response): void {
  response.send('<!doctype html><title>Just a moment</title><p>Checking your browser.</p>');
}
