import type { ParsedUrlQuery } from 'node:querystring';
import type { RequestHandler } from 'express';
import type { CallFault, FaultContext } from './faults.js';
import { findFakeService } from './services.js';
import type { NewTicket, TicketStore } from './ticket-store.js';
import { formatTicketReference, sendError, sendFirewallPage } from './wire-format.js';

const DESCRIPTION_MAX_LENGTH = 4000;
const PHOTO_TIMEOUT_MS = 10_000;
const REROUTED_SERVICE_CODE = 'City Services:General Request:Request for City Services';

export function createSubmissionHandler(
  store: TicketStore,
  { getCallFault, waitForRelease }: FaultContext,
): RequestHandler {
  return async (request, response) => {
    const fields = request.body as ParsedUrlQuery;
    const fault = getCallFault(request);

    if (fault === 'refuse_key_403') {
      sendError(response, 403, 'Invalid or missing api_key');
      return;
    }
    const rejection = getRejection(fields, fault);
    if (rejection) {
      sendError(response, 400, rejection);
      return;
    }

    const photo = await fetchPhoto(String(fields.media_url));
    const ticket = store.addTicket({ ...parseTicket(fields, fault), photo });
    const reference = formatTicketReference(ticket);

    if (fault === 'accept_then_hang') await waitForRelease();
    if (fault === 'accept_then_drop') request.socket.destroy();
    else if (fault === 'accept_then_500') sendError(response, 500, 'Internal server error');
    else if (fault === 'accept_then_html') sendFirewallPage(response);
    else response.status(201).json([reference]);
  };
}

function getRejection(fields: ParsedUrlQuery, fault: CallFault): string | null {
  if (fault === 'reject_400') return 'This request type is not available at this location.';
  if (fault === 'require_email' && !fields.email) return 'An e-mail address is required.';

  const service = findFakeService(String(fields.service_code));
  if (!service) return `Invalid service code ${String(fields.service_code)}`;
  if (!Number(fields.lat) || !Number(fields.long)) return 'A location is required.';
  if (Array.from(String(fields.description)).length > DESCRIPTION_MAX_LENGTH) {
    return 'The description is too long.';
  }

  for (const attribute of service.attributes) {
    const suffix = attribute.datatype === 'multivaluelist' ? '[]' : '';
    const values = [fields[`attribute[${attribute.code}]${suffix}`] ?? []].flat();
    if (attribute.required && values.length === 0) return `${attribute.description} is required.`;
    if (values.some((value) => attribute.values && !Object.hasOwn(attribute.values, value))) {
      return `${attribute.description} is invalid.`;
    }
  }
  return null;
}

function parseTicket(fields: ParsedUrlQuery, fault: CallFault): NewTicket {
  return {
    ...(fault !== 'immediate_id' && { id: null }),
    serviceCode:
      fault === 'changed_service_code' ? REROUTED_SERVICE_CODE : String(fields.service_code),
    description: String(fields.description ?? ''),
    lat: Number(fields.lat),
    lng: Number(fields.long),
    fields,
  };
}

async function fetchPhoto(mediaUrl: string): Promise<Buffer | null> {
  try {
    const response = await fetch(mediaUrl, { signal: AbortSignal.timeout(PHOTO_TIMEOUT_MS) });
    return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
  } catch {
    return null;
  }
}
