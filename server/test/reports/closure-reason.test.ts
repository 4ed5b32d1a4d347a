import { expect, it } from 'vitest';
import { getClosureReason } from '../../src/modules/reports/closure-reason.js';

it.each([
  ['Case Resolved', 'resolved'],
  ['Case Resolved. Wall repainted.', 'resolved'],
  ['case_resolved - Picked up', 'resolved'],
  ['Abandoned Vehicles - Towed', 'resolved'],
  ['Case is a Duplicate.', 'duplicate'],
  ['case_is_a_duplicate', 'duplicate'],
  ['Case Transferred.', 'transferred'],
  ['unable_to_locate', 'not_found'],
  ['Abandoned Vehicles - Gone on Arrival', 'not_found'],
  ['Case Cancelled.', 'no_action'],
  ['Case is Invalid.', 'no_action'],
  ['Administrative Closure.', 'no_action'],
  ['Insufficient Information Provi.', 'no_action'],
  ['Comment Noted', 'no_action'],
])('reads the status in "%s" as %s', (note, expectedReason) => {
  expect(getClosureReason(note)).toBe(expectedReason);
});

it.each([
  ['Memo:DUP of SR#1234.', 'duplicate'],
  ['Transfered to the sign shop', 'transferred'],
  ['Crew couldn’t\nlocate the item', 'not_found'],
  ['No debris was found', 'not_found'],
  ['GOA', 'not_found'],
  ['No Work Needed', 'no_action'],
  ["This is the property owner's responsibility", 'no_action'],
  ['A work order is open', 'other'],
  ['The item was not removed', 'other'],
])('lets the staff text "%s" override "Case Resolved" as %s', (text, expectedReason) => {
  expect(getClosureReason(`Case Resolved - ${text}`)).toBe(expectedReason);
});

it.each([
  ['Case Transferred - No action by this department', 'transferred'],
  ['Case is a Duplicate - The first case was transferred', 'duplicate'],
])('keeps the specific status of "%s"', (note, expectedReason) => {
  expect(getClosureReason(note)).toBe(expectedReason);
});

it.each([null, '', 'Accepted', 'Scheduled', 'Unresolved'])(
  'reads the unrecognized note %j as other',
  (note) => {
    expect(getClosureReason(note)).toBe('other');
  },
);
