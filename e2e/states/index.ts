import { AUTH_STATES } from './auth-states';
import { CAMERA_STATES, HOME_STATES } from './capture-states';
import { DETAIL_STATES } from './detail-states';
import { CONTACT_STATES, SETTINGS_STATES } from './directory-states';
import { HISTORY_STATES } from './history-states';
import { LOCATION_STATES } from './location-states';
import { REVIEW_STATES } from './review-states';

export const SCREEN_STATES = [
  ...AUTH_STATES,
  ...HOME_STATES,
  ...CAMERA_STATES,
  ...REVIEW_STATES,
  ...LOCATION_STATES,
  ...HISTORY_STATES,
  ...DETAIL_STATES,
  ...CONTACT_STATES,
  ...SETTINGS_STATES,
];
