import type { Analysis, Report, ServiceAttribute, ServiceType, User } from '@/domain/api-types';
import { createEmptyDraft, type UnsentReport } from '@/domain/unsent-report';

export const MISSION = { lat: 37.76, lng: -122.419 };
export const OAKLAND = { lat: 37.8044, lng: -122.2712 };

function createUser(name: string): User {
  return {
    id: `user-${name}`,
    email: `${name}@example.org`,
    displayName: null,
    phone: null,
    anonymousDefault: true,
    createdAt: '2026-01-05T17:00:00.000Z',
  };
}

export const OWNER = createUser('pat');
export const OTHER_USER = createUser('sam');

export function createAttribute(fields: Partial<ServiceAttribute>): ServiceAttribute {
  return {
    code: 'detail',
    description: 'Detail',
    datatype: 'string',
    datatypeDescription: null,
    required: true,
    variable: true,
    values: [],
    ...fields,
  };
}

export function createService(fields: Partial<ServiceType> = {}): ServiceType {
  return {
    code: 'graffiti',
    name: 'Graffiti',
    group: 'Streets',
    keywords: [],
    attributes: [],
    cachedAt: '2026-01-05T17:00:00.000Z',
    ...fields,
  };
}

export function createAnalysis(fields: Partial<Analysis> = {}): Analysis {
  return {
    outcome: 'drafted',
    serviceCode: 'graffiti',
    description: 'Spray paint on a garage door.',
    englishDescription: null,
    confidence: 0.9,
    attributes: {},
    isEmergency: false,
    hasPeople: false,
    ...fields,
  };
}

/** A draft that can be submitted. */
export function createDraft(fields: Partial<UnsentReport> = {}): UnsentReport {
  return {
    ...createEmptyDraft('draft-1'),
    status: 'ready',
    location: { ...MISSION, source: 'manual' },
    serviceCode: 'graffiti',
    description: 'Spray paint on a garage door.',
    ...fields,
  };
}

/** A report that the city has accepted. */
export function createReport(fields: Partial<Report> = {}): Report {
  return {
    ...MISSION,
    id: 'report-1',
    userId: OWNER.id,
    status: 'submitted',
    pendingReason: null,
    cityStatus: 'open',
    statusNote: null,
    closureReason: null,
    serviceCode: 'graffiti',
    serviceName: 'Graffiti',
    description: 'Tags on a utility box.',
    englishDescription: null,
    aiDescription: null,
    aiConfidence: null,
    attributes: {},
    address: '780 Valencia St',
    neighborhood: 'Mission',
    district: 9,
    photoId: 'photo-0',
    photoUrl: 'https://api.example.org/photos/photo-0',
    cityRequestId: '101000001',
    cityToken: null,
    previousCityRequestId: null,
    anonymous: true,
    errorCode: null,
    errorMessage: null,
    capturedAt: null,
    createdAt: new Date().toISOString(),
    submittedAt: new Date().toISOString(),
    lastSyncedAt: null,
    statusEvents: [],
    ...fields,
  };
}
