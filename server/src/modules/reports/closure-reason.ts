export const CLOSURE_REASONS = [
  'resolved',
  'duplicate',
  'transferred',
  'not_found',
  'no_action',
  'other',
] as const;

export type ClosureReason = (typeof CLOSURE_REASONS)[number];

// A note is a status chosen from a list, then optional staff text. The first matching rule wins.
const RULES: [RegExp, ClosureReason][] = [
  // A specific status is reliable.
  [/^case is a duplicate/, 'duplicate'],
  [/^case transferred/, 'transferred'],
  [/^unable to locate/, 'not_found'],
  [/^(case is invalid|(case )?cancell?ed|not accepted|comment noted)/, 'no_action'],

  // Staff choose "Case Resolved" for any outcome, so the text after it takes precedence.
  [/(?<!not a )\b(duplicated?|dupe?)\b/, 'duplicate'],
  [/\b(transferr?ed|referred|forwarded|sent to responsible agency)\b/, 'transferred'],
  [/\b(unable to|could not|couldnt|cannot|cant|did not|didnt) (locate|find)\b/, 'not_found'],
  [/\b((not|nothing|none|no( \w+){1,3}) found|nothing there|gone|goa|utl)\b/, 'not_found'],
  [/\bno (work|action|merit|response)\b/, 'no_action'],
  [/\b(not in scope|invalid|administrative (closure|backlog))\b/, 'no_action'],
  [/\b((insufficient|incomplete) info|information missing)/, 'no_action'],
  [/\b(informational reports?|(feedback|praise) recorded|complaint noted)\b/, 'no_action'],
  [/\b(owners? responsibility|resolved private( property)?$)/, 'no_action'],

  // Work that is only planned, or that failed, is not a fix.
  [/\b(work order|scheduled|pending|will be|posted nov|unable to|not)\b/, 'other'],
  [/^(case resolved|resolved|removed|abated)\b|\b(towed|complied)\b/, 'resolved'],
];

/** Classifies the `status_notes` of a closed request. An unrecognized note gives 'other'. */
export function getClosureReason(statusNote: string | null): ClosureReason {
  const words = (statusNote ?? '')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return RULES.find(([pattern]) => pattern.test(words))?.[1] ?? 'other';
}
