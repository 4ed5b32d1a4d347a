import { getDisplayStatus, isOverdue } from '@/domain/report-progress';
import { getNextStatus } from '@/domain/report-status';
import {
  createStoredView,
  createUnsentView,
  matchesFilter,
  mergeReports,
  REPORT_FILTERS,
} from '@/domain/report-view';
import { createDraft, createReport } from '../support/factories';

const DAY_MS = 86_400_000;

describe('getNextStatus', () => {
  it.each([
    ['draft', 'start_analysis', 'analyzing'],
    ['analyzing', 'finish_analysis', 'ready'],
    ['ready', 'start_analysis', 'analyzing'],
    ['ready', 'submit', 'submitting'],
    ['submitting', 'accept', 'submitted'],
    ['submitting', 'reject', 'failed'],
    ['failed', 'submit', 'submitting'],
    ['failed', 'edit', 'ready'],
  ])('moves %s on %s to %s', (status, event, expected) => {
    expect(getNextStatus(status, event)).toBe(expected);
  });

  it.each([
    ['draft', 'submit'],
    ['submitting', 'edit'],
    ['submitting', 'finish_analysis'],
    ['submitted', 'submit'],
  ])('keeps %s on %s', (status, event) => {
    expect(getNextStatus(status, event)).toBe(status);
  });
});

describe('getDisplayStatus', () => {
  it.each([
    [{ status: 'ready' }, false, 'draft'],
    [{ status: 'submitting' }, true, 'submitting'],
    [{ status: 'submitting' }, false, 'waiting_for_connection'],
    [{ status: 'submitting', errorCode: 'network_error' }, true, 'waiting_for_connection'],
    [{ status: 'failed', errorCode: 'photo_invalid' }, false, 'failed'],
  ])('shows an unsent report with %j and isOnline: %s as %s', (fields, isOnline, expected) => {
    expect(getDisplayStatus(createUnsentView(createDraft(fields), isOnline))).toBe(expected);
  });

  it.each([
    [{ status: 'submitting', pendingReason: 'unconfirmed' }, 'waiting_for_city'],
    [{ cityStatus: 'unknown' }, 'submitted'],
    [{ cityStatus: 'open' }, 'open'],
    [{ cityStatus: 'closed', closureReason: 'duplicate' }, 'closed_duplicate'],
    [{ cityStatus: 'closed', closureReason: null }, 'closed_other'],
  ])('shows a stored report with %j as %s', (fields, expected) => {
    expect(getDisplayStatus(createStoredView(createReport(fields)))).toBe(expected);
  });
});

describe('isOverdue', () => {
  it.each([
    ['open', 13, false],
    ['open', 15, true],
    ['closed', 15, false],
  ])('answers a report that is %s after %i days with %s', (cityStatus, ageDays, expected) => {
    const submittedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();

    expect(isOverdue(createReport({ cityStatus, submittedAt }))).toBe(expected);
  });
});

describe('matchesFilter', () => {
  it.each([
    [{ status: 'failed' }, 'not_sent'],
    [{ cityStatus: 'unknown' }, 'open'],
    [{ cityStatus: 'closed' }, 'closed'],
  ])('puts a report with %j only under all and %s', (fields, expected) => {
    const report = createStoredView(createReport(fields));

    const filters = REPORT_FILTERS.filter((filter) => matchesFilter(report, filter));

    expect(filters).toEqual(['all', expected]);
  });
});

describe('mergeReports', () => {
  const draft = createUnsentView(createDraft({ createdAt: '2026-10-02T00:00:00Z' }), true);

  it('orders unsent and stored reports newest first', () => {
    const older = createStoredView(createReport({ id: 'a', createdAt: '2026-10-01T00:00:00Z' }));
    const newer = createStoredView(createReport({ id: 'b', createdAt: '2026-10-03T00:00:00Z' }));

    expect(mergeReports([draft], [older, newer])).toEqual([newer, draft, older]);
  });

  it('replaces a stored report by its unsent edit', () => {
    const stored = createStoredView(createReport({ id: draft.id, status: 'failed' }));

    expect(mergeReports([draft], [stored])).toEqual([draft]);
  });
});
