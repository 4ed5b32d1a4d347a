import { isSamePosition, type DraftLocation, type Position } from '@/domain/location';
import { recordUnexpectedError } from '@/services/error-reporting';
import { createAddressQuery } from '@/services/queries/public-queries';
import { queryClient } from '@/services/queries/query-client';
import { getUnsentReport, updateUnsentReport } from '@/stores/unsentReportsStore';

/** On failure the address stays empty. An answer for an earlier position is ignored. */
export async function resolveDraftAddress(id: string): Promise<void> {
  const requestedLocation = getUnsentReport(id)?.location;
  if (!requestedLocation) return;
  try {
    const address = await queryClient.fetchQuery(createAddressQuery(requestedLocation));
    const currentLocation = getUnsentReport(id)?.location;
    if (currentLocation && isSamePosition(currentLocation, requestedLocation)) {
      updateUnsentReport(id, { address });
    }
  } catch (error) {
    recordUnexpectedError(error);
  }
}

function setDraftLocation(id: string, location: DraftLocation | null): void {
  updateUnsentReport(id, { location, address: null, isLocating: false });
  void resolveDraftAddress(id);
}

export function placeDraftPin(id: string, { lat, lng }: Position): void {
  setDraftLocation(id, { lat, lng, source: 'manual' });
}

/** Ends the automatic search. Its result is dropped if the user placed the pin in the meantime. */
export function finishLocating(id: string, location: DraftLocation | null): void {
  if (getUnsentReport(id)?.isLocating) setDraftLocation(id, location);
}
