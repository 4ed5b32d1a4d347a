import type { ReportRow } from '../../src/db/schema/reports.js';
import type { Coordinates } from '../../src/modules/geocoding/coordinates.js';
import type { ClosureReason } from '../../src/modules/reports/closure-reason.js';
import type { AttributeValues } from '../../src/modules/service-types/service-type-schemas.js';

export type SampleOutcome =
  | { state: 'deferred' | 'token_only' | 'open' }
  | { state: 'closed'; reason: ClosureReason }
  | ({ state: 'failed' } & Pick<ReportRow, 'errorCode' | 'errorMessage'>);

export interface SampleReport {
  sceneName: string;
  ageHours: number;
  position: Coordinates;
  outcome: SampleOutcome;
  /** Values that the user enters, in addition to those that the model proposes for the scene. */
  attributes?: AttributeValues;
}

export const SAMPLE_REPORTS: SampleReport[] = [
  {
    sceneName: 'graffiti',
    ageHours: 1.2,
    position: { lat: 37.7627, lng: -122.4195 },
    outcome: { state: 'open' },
  },
  {
    sceneName: 'mattress',
    ageHours: 2.9,
    position: { lat: 37.7586, lng: -122.4203 },
    outcome: { state: 'closed', reason: 'resolved' },
  },
  {
    sceneName: 'fallen-branch',
    ageHours: 4.4,
    position: { lat: 37.7563, lng: -122.4146 },
    outcome: { state: 'open' },
  },
  {
    sceneName: 'broken-bench',
    ageHours: 5.1,
    position: { lat: 37.7597, lng: -122.4259 },
    outcome: { state: 'token_only' },
  },
  {
    sceneName: 'pothole',
    ageHours: 5.7,
    position: { lat: 37.7619, lng: -122.4163 },
    outcome: { state: 'deferred' },
  },
  {
    sceneName: 'blocked-bike-lane',
    ageHours: 26.3,
    position: { lat: 37.7641, lng: -122.4219 },
    outcome: {
      state: 'failed',
      errorCode: 'city_rejected',
      errorMessage: 'This request type is not available at this location.',
    },
    attributes: { txtReg: 'N/A' },
  },
  {
    sceneName: 'graffiti',
    ageHours: 49.6,
    position: { lat: 37.7524, lng: -122.4152 },
    outcome: {
      state: 'failed',
      errorCode: 'city_access_refused',
      errorMessage: 'Invalid or missing api_key',
    },
  },
  {
    sceneName: 'blocked-bike-lane',
    ageHours: 98.8,
    position: { lat: 37.7545, lng: -122.4209 },
    outcome: { state: 'closed', reason: 'not_found' },
    attributes: { txtReg: 'N/A' },
  },
  {
    sceneName: 'mattress',
    ageHours: 145.5,
    position: { lat: 37.765, lng: -122.4186 },
    outcome: { state: 'closed', reason: 'duplicate' },
  },
  {
    sceneName: 'broken-bench',
    ageHours: 219.2,
    position: { lat: 37.7553, lng: -122.4221 },
    outcome: { state: 'closed', reason: 'transferred' },
  },
  {
    sceneName: 'pothole',
    ageHours: 457.4,
    position: { lat: 37.7594, lng: -122.4191 },
    outcome: { state: 'open' },
  },
  {
    sceneName: 'fallen-branch',
    ageHours: 554.1,
    position: { lat: 37.7637, lng: -122.4141 },
    outcome: { state: 'closed', reason: 'no_action' },
  },
  {
    sceneName: 'graffiti',
    ageHours: 650.7,
    position: { lat: 37.753, lng: -122.4185 },
    outcome: { state: 'closed', reason: 'other' },
  },
];
