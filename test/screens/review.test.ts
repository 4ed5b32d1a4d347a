import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { openURL } from 'expo-linking';
import { Marker } from 'react-native-maps';

import {
  createAnalysis,
  createAttribute,
  createService,
  MISSION,
  OAKLAND,
} from '../support/factories';
import { injectFault } from '../support/fake-networking';
import { createErrorResponse, server } from '../support/fake-server';
import {
  enterText,
  getAnnouncements,
  openReview,
  pressControl,
  renderSignedIn,
  settleScreen,
} from '../support/render-app';

const DUMPING = createService({
  code: 'dumping',
  name: 'Illegal dumping',
  attributes: [
    createAttribute({ code: 'plate', description: 'License plate' }),
    createAttribute({
      code: 'items',
      description: 'Items',
      datatype: 'multivaluelist',
      values: ['Mattress', 'Tires', 'Paint'].map((name) => ({ key: name.toLowerCase(), name })),
    }),
  ],
});

async function dragPin({ lat, lng }) {
  const coordinate = { latitude: lat, longitude: lng };
  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', { nativeEvent: { coordinate } });
  await settleScreen();
}

/** VoiceOver cannot reach an element inside another accessible element. */
function findAccessibleAncestor({ parent }) {
  if (!parent) return null;
  const isAccessibleHost = typeof parent.type === 'string' && parent.props.accessible;
  return isAccessibleHost ? parent.type : findAccessibleAncestor(parent);
}

beforeEach(async () => {
  server.services.push(DUMPING);
  await renderSignedIn();
});

describe('the category dropdown', () => {
  beforeEach(openReview);

  it('is a collapsed button that names its value', () => {
    expect(screen.getByRole('button', { name: 'Category: Graffiti' })).toBeCollapsed();
  });

  it('lists radio buttons, with the current category checked', async () => {
    await pressControl('Category: Graffiti');

    expect(screen.getByRole('radio', { name: 'Graffiti' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Illegal dumping' })).not.toBeChecked();
  });

  it('lets a screen reader focus each option', async () => {
    await pressControl('Category: Graffiti');

    expect(screen.getAllByRole('radio').map(findAccessibleAncestor)).toEqual([null, null]);
  });
});

it('submits text and multi-value attributes', async () => {
  await openReview();
  await pressControl('Category: Graffiti');
  await pressControl('Illegal dumping', 'radio');

  await enterText('License plate', '7ABC123');
  for (const name of ['Mattress', 'Tires', 'Paint', 'Tires']) await pressControl(name, 'checkbox');
  await pressControl('Submit');

  expect(server.reports[0].attributes).toEqual({ plate: '7ABC123', items: ['mattress', 'paint'] });
});

it('gives the native switch a name, which aria-label would not', async () => {
  await openReview();

  expect(screen.getByLabelText('Submit anonymously')).toHaveProp(
    'accessibilityLabel',
    'Submit anonymously',
  );
});

it('submits the position at which the pin was dropped', async () => {
  await openReview();

  await dragPin(MISSION);
  await pressControl('Submit');

  expect(server.reports).toMatchObject([MISSION]);
});

it('dials 911 from the emergency notice', async () => {
  server.analysis = createAnalysis({ isEmergency: true });
  await openReview();

  await pressControl('Call 911');

  expect(openURL).toHaveBeenCalledWith('tel:911');
});

it('does not interrupt the announcement of an emergency', async () => {
  server.analysis = createAnalysis({ isEmergency: true });

  await openReview();

  expect(getAnnouncements().at(-1)).toMatch(/^This may be an emergency/);
});

describe('announcements and haptics', () => {
  beforeEach(openReview);

  it('announces the end of the analysis', () => {
    expect(getAnnouncements()).toContain('Your draft is ready. Check it and submit.');
  });

  it('announces a pin outside the city', async () => {
    await dragPin(OAKLAND);

    expect(getAnnouncements()).toContain('This location is outside San Francisco.');
  });

  it('signals an accepted report', async () => {
    await pressControl('Submit');

    expect(getAnnouncements()).toContain('Graffiti, Open');
    expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success']]);
  });

  it('signals a refused report', async () => {
    injectFault('POST /requests', { response: createErrorResponse(422, 'invalid_attributes') });

    await pressControl('Submit');

    expect(getAnnouncements()).toContain('Graffiti, Failed');
    expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['error']]);
  });
});
