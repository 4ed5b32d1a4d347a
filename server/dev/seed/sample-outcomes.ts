import { randomInt, randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { ReportRow, statusEvents } from '../../src/db/schema/reports.js';
import type { EnqueueJob } from '../../src/modules/reports/delivery/delivery-queue.js';
import { CLOSURE_NOTES } from '../fake-city/ticket-store.js';
import type { SampleOutcome } from './sample-reports.js';

const CLOSURE_DELAY_HOURS = 2;
const DEFERRAL_MS = 3_600_000;
// This range lies below the ids that the fake city assigns.
const MIN_TICKET_ID = 101_000_000_000;
const MAX_TICKET_ID = 102_000_000_000;

type StatusChange = Omit<typeof statusEvents.$inferInsert, 'id' | 'reportId'>;

export async function createDeliveryFields(
  outcome: SampleOutcome,
  submittedAt: Date,
  enqueueJob: EnqueueJob,
): Promise<Partial<ReportRow> & Pick<ReportRow, 'deliveryState'>> {
  switch (outcome.state) {
    case 'deferred':
      // A real job, as after a long Retry-After: the worker delivers the report when it is due.
      return { ...(await enqueueJob(DEFERRAL_MS)), deferralCount: 1 };
    case 'failed':
      return {
        deliveryState: 'failed',
        errorCode: outcome.errorCode,
        errorMessage: outcome.errorMessage,
      };
    case 'token_only':
      return { deliveryState: 'submitted', submittedAt, cityToken: randomUUID() };
    case 'open':
    case 'closed':
      return {
        deliveryState: 'submitted',
        submittedAt,
        cityToken: randomUUID(),
        cityRequestId: String(randomInt(MIN_TICKET_ID, MAX_TICKET_ID)),
        lastSyncedAt: new Date(),
      };
  }
}

export function createStatusHistory(outcome: SampleOutcome, submittedAt: Date): StatusChange[] {
  const opening: StatusChange = { cityStatus: 'open', at: submittedAt };
  if (outcome.state !== 'closed') return outcome.state === 'open' ? [opening] : [];

  const closure: StatusChange = {
    cityStatus: 'closed',
    statusNote: CLOSURE_NOTES[outcome.reason],
    closureReason: outcome.reason,
    at: addHours(submittedAt, CLOSURE_DELAY_HOURS),
  };
  return [opening, closure];
}
