import { z } from 'zod';
import contacts from '../../data/contacts.json' with { type: 'json' };
import { defineRoute } from '../../http/route.js';

const contactSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['department', 'official', 'supervisor']),
    name: z.string(),
    role: z.string(),
    department: z.string(),
    district: z.int().nullable().describe('The supervisor district'),
    email: z.email().nullable(),
    phone: z.string().nullable(),
    sourceDate: z.iso.date(),
  })
  .meta({ id: 'Contact' });

const contactListSchema = z.object({ items: z.array(contactSchema) });
const contactList = contactListSchema.parse(contacts);

export const contactRoutes = [
  defineRoute({
    method: 'get',
    path: '/contacts',
    operationId: 'listContacts',
    summary: 'List city departments and officials',
    access: 'public',
    response: contactListSchema,
    handler: () => contactList,
  }),
];
