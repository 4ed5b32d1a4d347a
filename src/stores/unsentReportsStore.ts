import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getNextStatus, type ReportEvent } from '@/domain/report-status';
import type { UnsentReport } from '@/domain/unsent-report';
import { createPersistOptions } from '@/stores/persistence';

/** A report that was deleted on the phone, and that the server may still hold. */
export interface PendingDeletion {
  id: string;
  userId: string;
}

interface UnsentReportsState {
  /** Oldest first, for every user of this phone. */
  reports: UnsentReport[];
  pendingDeletions: PendingDeletion[];
}

export const useUnsentReportsStore = create<UnsentReportsState>()(
  persist(
    (): UnsentReportsState => ({ reports: [], pendingDeletions: [] }),
    createPersistOptions<UnsentReportsState>('unsent-reports', 1),
  ),
);

const { getState, setState } = useUnsentReportsStore;

function omitById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function getUnsentReport(id: string): UnsentReport | undefined {
  return getState().reports.find((report) => report.id === id);
}

export function getUnsentReports(userId: string | null): UnsentReport[] {
  return getState().reports.filter((report) => report.userId === userId);
}

export function addUnsentReport(report: UnsentReport): void {
  if (getUnsentReport(report.id)) return;
  setState(({ reports }) => ({ reports: [...reports, report] }));
}

/** Does nothing for a deleted report, so that a late result cannot restore it. */
export function updateUnsentReport(id: string, changes: Partial<UnsentReport>): void {
  setState(({ reports }) => ({
    reports: reports.map((report) => (report.id === id ? { ...report, ...changes } : report)),
  }));
}

/** Applies `event` together with `changes`, or neither if the status does not allow `event`. */
export function transitionUnsentReport(
  id: string,
  event: ReportEvent,
  changes: Partial<UnsentReport> = {},
): void {
  const report = getUnsentReport(id);
  if (!report) return;
  const status = getNextStatus(report.status, event);
  if (status !== report.status) updateUnsentReport(id, { ...changes, status });
}

export function removeUnsentReport(id: string): void {
  setState(({ reports }) => ({ reports: omitById(reports, id) }));
}

export function getPendingDeletions(userId: string): PendingDeletion[] {
  return getState().pendingDeletions.filter((deletion) => deletion.userId === userId);
}

/** Removes the report in the same write, so that no restart finds it both queued and deleted. */
export function addPendingDeletion(deletion: PendingDeletion): void {
  setState(({ reports, pendingDeletions }) => ({
    reports: omitById(reports, deletion.id),
    pendingDeletions: [...omitById(pendingDeletions, deletion.id), deletion],
  }));
}

export function removePendingDeletion(id: string): void {
  setState(({ pendingDeletions }) => ({ pendingDeletions: omitById(pendingDeletions, id) }));
}
