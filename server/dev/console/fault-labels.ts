import type { CityFaultName } from '../fake-city/faults.js';
import type { ModelFault } from '../fake-vision.js';

export const CITY_FAULT_LABELS: Record<CityFaultName, string> = {
  refuse_connections: 'Down: refuses connections',
  hang: 'Down: never answers',
  unavailable_503: 'Down: answers 503',
  html_200: 'Down: answers 200 with HTML',
  rate_limit_429: 'Limits our rate (429)',
  reject_400: 'Rejects the report (400)',
  refuse_key_403: 'Refuses our API key (403)',
  require_email: 'Rejects anonymous reports',
  accept_then_drop: 'Accepts, then drops the connection',
  accept_then_hang: 'Accepts, then never answers',
  accept_then_500: 'Accepts, then answers 500',
  accept_then_html: 'Accepts, then answers with HTML',
  immediate_id: 'Returns the number at once',
  slow_token: 'Assigns the number after 45 minutes',
  pending_token_404: 'Answers 404 for a pending token',
  changed_service_code: 'Changes the service code',
  changed_whitespace: 'Changes the description’s whitespace',
  ignored_page_size: 'Lists only 50 tickets a page',
};

export const MODEL_FAULT_LABELS: Record<ModelFault, string> = {
  delay_3s: 'Takes 3 seconds',
  delay_30s: 'Takes 30 seconds (times out)',
  http_500: 'Answers 500',
  unknown_code: 'Picks an unknown category',
  no_problem: 'Sees no problem',
  medium_confidence: 'Has medium confidence',
  low_confidence: 'Has low confidence',
  emergency: 'Sees an emergency',
  people: 'Sees people',
};
