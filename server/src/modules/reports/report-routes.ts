import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { createQueryNumberSchema, idParamsSchema } from '../../http/schemas.js';
import { deleteReport } from './deletion-service.js';
import {
  findOwnReports,
  getOwnReport,
  getReportPage,
  getReportSummary,
} from './history-service.js';
import { lookUpToken, refreshReports } from './refresh-service.js';
import { reportCursorSchema } from './report-cursor.js';
import { listOpenReportIds } from './report-repository.js';
import {
  cityIdentifierSchema,
  reportFilterSchema,
  reportPageSchema,
  reportSchema,
  reportSubmissionSchema,
  reportSummarySchema,
} from './report-schemas.js';
import { submitReport } from './submission-service.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;

export const reportRoutes = [
  defineRoute({
    method: 'post',
    path: '/requests',
    operationId: 'submitReport',
    summary: 'Store a report and queue it for the city; a repeated id returns the stored report',
    access: 'user',
    body: reportSubmissionSchema,
    status: 201,
    response: reportSchema,
    async handler({ user, body }, dependencies) {
      await submitReport(dependencies, user.id, body);
      return getOwnReport(dependencies, user.id, { id: body.id });
    },
  }),

  defineRoute({
    method: 'get',
    path: '/requests',
    operationId: 'listReports',
    summary: "List the user's reports, newest first",
    access: 'user',
    query: z.object({
      filter: reportFilterSchema.default('all'),
      cursor: reportCursorSchema.optional(),
      limit: createQueryNumberSchema(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
    }),
    response: reportPageSchema,
    handler: ({ user, query }, dependencies) => getReportPage(dependencies, user.id, query),
  }),

  defineRoute({
    method: 'get',
    path: '/requests/summary',
    operationId: 'getReportSummary',
    summary: "Count the user's reports for each filter",
    access: 'user',
    response: reportSummarySchema,
    handler: ({ user }, dependencies) => getReportSummary(dependencies, user.id),
  }),

  defineRoute({
    method: 'post',
    path: '/requests/refresh',
    operationId: 'refreshReports',
    summary: 'Read one report, or the open ones, from the city, each at most once in 5 minutes',
    access: 'user',
    body: idParamsSchema.partial().optional(),
    response: z.object({ items: z.array(reportSchema) }),
    async handler({ user, body }, dependencies) {
      const ids = body?.id
        ? [(await getOwnReport(dependencies, user.id, { id: body.id })).id]
        : await listOpenReportIds(dependencies.db, user.id, MAX_PAGE_SIZE);
      await refreshReports(dependencies, ids);
      return { items: await findOwnReports(dependencies, user.id, { id: ids }) };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/requests/:id',
    operationId: 'getReport',
    summary: "Get one of the user's reports",
    access: 'user',
    params: idParamsSchema,
    response: reportSchema,
    handler: ({ user, params }, dependencies) => getOwnReport(dependencies, user.id, params),
  }),

  defineRoute({
    method: 'delete',
    path: '/requests/:id',
    operationId: 'deleteReport',
    summary: "Delete a report and its photo; the city's ticket remains",
    access: 'user',
    params: idParamsSchema,
    handler: ({ user, params }, dependencies) => deleteReport(dependencies, user.id, params.id),
  }),

  defineRoute({
    method: 'get',
    path: '/tokens/:token',
    operationId: 'lookUpToken',
    summary: "Ask the city for a report's tracking number, at most once in 2 minutes",
    access: 'user',
    params: z.object({ token: cityIdentifierSchema }),
    response: reportSchema,
    async handler({ user, params }, dependencies) {
      const report = await getOwnReport(dependencies, user.id, params);
      if (report.cityRequestId) return report;
      await lookUpToken(dependencies, report.id);
      return getOwnReport(dependencies, user.id, params);
    },
  }),
];
