import type { components } from '@/api/schema';

type Schemas = components['schemas'];

export type AccountUpdate = Schemas['AccountUpdate'];
export type Address = Schemas['Address'];
export type AddressMatch = Schemas['AddressMatch'];
export type Analysis = Schemas['Analysis'];
export type AttributeValues = Schemas['AttributeValues'];
export type ClosureReason = Schemas['ClosureReason'];
export type Contact = Schemas['Contact'];
export type ErrorBody = Schemas['ErrorBody'];
export type Language = Schemas['Language'];
export type NearbyRequest = Schemas['NearbyRequest'];
export type Photo = Schemas['Photo'];
export type Report = Schemas['Report'];
export type ReportFilter = Schemas['ReportFilter'];
export type ReportPage = Schemas['ReportPage'];
export type ReportSubmission = Schemas['ReportSubmission'];
export type ReportSummary = Schemas['ReportSummary'];
export type ServiceAttribute = Schemas['ServiceAttribute'];
export type ServiceType = Schemas['ServiceType'];
export type Session = Schemas['Session'];
export type StatusEvent = Schemas['StatusEvent'];
export type User = Schemas['User'];

/** The server's error codes, and the failures that only the phone can observe. */
export type ErrorCode = Schemas['ErrorCode'] | 'network_error' | 'photo_unreadable';
