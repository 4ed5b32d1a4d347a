import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { GoogleMap } from '@/adapters/native/GoogleMap';
import { getEnclosingRegion } from '@/domain/map-region';
import { MISSION, OAKLAND } from '../support/factories';

const OAKLAND_COORDINATE = { latitude: OAKLAND.lat, longitude: OAKLAND.lng };
const MARKER = { id: 'pin', position: MISSION, label: 'Report location', icon: <View /> };

function createMap(props = {}) {
  return (
    <GoogleMap region={getEnclosingRegion([MISSION])} markers={[MARKER]} isInteractive {...props} />
  );
}

function getMapView() {
  return screen.UNSAFE_getByType(MapView);
}

function renderReadyMap(props = {}) {
  render(createMap(props));
  fireEvent(getMapView(), 'mapReady');
}

it('uses the Google provider', () => {
  renderReadyMap();

  expect(getMapView().props.provider).toBe('google');
});

it('sets no padding before the map is ready, which would crash Android', () => {
  render(createMap({ bottomInset: 28 }));

  expect(getMapView().props.mapPadding).toBeUndefined();
});

it('keeps the attribution above the bottom inset', () => {
  renderReadyMap({ bottomInset: 28 });

  expect(getMapView().props.mapPadding.bottom).toBe(28);
});

it.each(['press', 'poiClick'])('reports the position of a %s event', (eventName) => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  fireEvent(getMapView(), eventName, { nativeEvent: { coordinate: OAKLAND_COORDINATE } });

  expect(onPress).toHaveBeenCalledWith(OAKLAND);
});

it('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  fireEvent.press(getMapView(), {
    nativeEvent: { action: 'marker-press', coordinate: OAKLAND_COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('reports where a marker was dropped', () => {
  const onDragEnd = jest.fn();
  renderReadyMap({ markers: [{ ...MARKER, onDragEnd }] });
  const marker = screen.UNSAFE_getByProps({ draggable: true });

  fireEvent(marker, 'dragEnd', { nativeEvent: { coordinate: OAKLAND_COORDINATE } });

  expect(onDragEnd).toHaveBeenCalledWith(OAKLAND);
});

it('does not let a marker without onDragEnd be dragged', () => {
  renderReadyMap();

  expect(screen.UNSAFE_getByType(Marker).props.draggable).toBe(false);
});

it("keeps the user's zoom when only the center changes", () => {
  renderReadyMap();

  screen.rerender(createMap({ region: getEnclosingRegion([OAKLAND]) }));

  const { animateCamera, animateToRegion } = getMapView().instance;
  expect(animateCamera).toHaveBeenLastCalledWith({ center: OAKLAND_COORDINATE });
  expect(animateToRegion).not.toHaveBeenCalled();
});

it('applies a region that changed before the map was ready', () => {
  const region = getEnclosingRegion([MISSION, OAKLAND]);
  render(createMap());
  screen.rerender(createMap({ region }));

  fireEvent(getMapView(), 'mapReady');

  expect(getMapView().instance.animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ longitude: region.lng, longitudeDelta: region.lngSpan }),
  );
});
