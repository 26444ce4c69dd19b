import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useReducer } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import MapView, { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';
import { createStore } from 'zustand';
import { BoundaryMap } from '@/app/fields/boundary/BoundaryMap';
import { reduceDrawing } from '@/app/fields/boundary/drawing';
import { Text, ThemeRoot } from '@/components';
import type { Devices } from '@/src/devices';
import { getTileMap, SatelliteMap } from '@/src/devices/expo/tileMap';
import { DevicesContext } from '@/src/hooks/useDevices';
import { RanchStoreContext } from '@/src/hooks/useRanch';
import type { RanchStore } from '@/src/store/types';

// Runs the library's JavaScript, replacing only its native module.
jest.mock('react-native-maps', () => jest.requireActual('react-native-maps'));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const FOCUS = { south: 45, north: 45.01, west: -108, east: -107.99 };
const CORNERS: [LatLng, LatLng, LatLng] = [
  { latitude: 45, longitude: -108 },
  { latitude: 45.01, longitude: -108 },
  { latitude: 45, longitude: -107.99 },
];
const TARGET = { latitude: 45.008, longitude: -107.991 };

function Editor() {
  const [drawing, dispatch] = useReducer(reduceDrawing, { points: [], undoStack: [] });
  return (
    <>
      <BoundaryMap
        drawing={drawing}
        isInvalid={false}
        neighborFields={[]}
        focus={FOCUS}
        units="metric"
        onAction={dispatch}
      />
      <Text>{drawing.points.length} points</Text>
    </>
  );
}

const getMapView = () => screen.UNSAFE_getByType(MapView);
const getMarker = (index: number) => screen.UNSAFE_getAllByType(Marker)[index]!;
const getPolygonCoordinates = () => screen.UNSAFE_getByType(Polygon).props.coordinates;

/** Fires at the native view, so that the event passes through the library's own handlers. */
function fireMapEvent(name: string, nativeEvent?: object) {
  const nativeView = getMapView().find((node: { type: unknown }) => typeof node.type === 'string');
  fireEvent(nativeView, name, { nativeEvent });
}

function pressMap(...coordinates: LatLng[]) {
  for (const coordinate of coordinates) fireMapEvent('press', { coordinate });
}

async function renderEditor(connection: 'online' | 'offline' = 'online') {
  const sync = createStore(() => ({ connection }));
  render(
    <GestureHandlerRootView>
      <DevicesContext value={{ TileMap: SatelliteMap } as Devices}>
        <RanchStoreContext value={{ sync } as unknown as RanchStore}>
          <ThemeRoot scheme="light">
            <Editor />
          </ThemeRoot>
        </RanchStoreContext>
      </DevicesContext>
    </GestureHandlerRootView>,
  );
  const layout = { width: 360, height: 480 };
  await act(async () => fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } }));
  if (connection === 'online') fireMapEvent('mapReady');
  return sync;
}

afterEach(() => void jest.restoreAllMocks());

test.each([true, false])('getTileMap needs a key only on Android (hasAndroidMapsKey: %s)', (hasKey) => {
  Constants.expoConfig!.extra = { hasAndroidMapsKey: hasKey };
  expect(getTileMap()).toBe(hasKey || Platform.OS === 'ios' ? SatelliteMap : undefined);
});

describe('the tile map', () => {
  test('opens on satellite imagery, centered on the focus', async () => {
    await renderEditor();
    expect(getMapView().props).toMatchObject({
      mapType: 'hybrid',
      initialRegion: { latitude: expect.closeTo(45.005, 5), longitude: expect.closeTo(-107.995, 5) },
    });
  });

  test('draws two presses as a polyline', async () => {
    await renderEditor();
    pressMap(CORNERS[0], CORNERS[1]);
    expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual(CORNERS.slice(0, 2));
  });

  test('draws three presses as a polygon', async () => {
    await renderEditor();
    pressMap(...CORNERS);
    expect(getPolygonCoordinates()).toEqual(CORNERS);
  });

  test('moves a vertex when its marker is dragged', async () => {
    await renderEditor();
    pressMap(...CORNERS);
    fireEvent(getMarker(2), 'dragEnd', { nativeEvent: { coordinate: TARGET } });
    expect(getPolygonCoordinates()).toEqual([CORNERS[0], CORNERS[1], TARGET]);
  });

  test('moves a pressed marker to the next press', async () => {
    await renderEditor();
    pressMap(...CORNERS);
    fireEvent.press(getMarker(1));
    pressMap(TARGET);
    expect(getPolygonCoordinates()).toEqual([CORNERS[0], TARGET, CORNERS[2]]);
  });

  const pannedRegion = { latitude: 46, longitude: -109, latitudeDelta: 0.04, longitudeDelta: 0.04 };

  test('does not echo a reported region back to the native view', async () => {
    const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
    await renderEditor();
    fireMapEvent('regionChangeComplete', { region: pannedRegion });
    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('zooms in by button from the panned region', async () => {
    const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockReturnValue();
    await renderEditor();
    fireMapEvent('regionChangeComplete', { region: pannedRegion });
    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({
      latitude: expect.closeTo(46, 6),
      longitude: -109,
      longitudeDelta: expect.closeTo(0.02, 6),
    });
  });
});

describe('the SVG plan', () => {
  test('continues a drawing from the tile map when the connection is lost', async () => {
    const sync = await renderEditor();
    pressMap(CORNERS[0], CORNERS[1]);
    await act(async () => sync.setState({ connection: 'offline' }));
    await act(async () => fireGestureHandler(getByGestureTestId('plan-tap'), [{ x: 300, y: 240 }]));
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(screen.getByText('3 points')).toBeTruthy();
  });

  test('moves a vertex when all events of a drag arrive before the next render', async () => {
    const sync = await renderEditor('offline');
    await act(async () => fireGestureHandler(getByGestureTestId('plan-tap'), [{ x: 60, y: 100 }]));
    const mapCenter = { x: 180, y: 240, numberOfPointers: 1 };
    const events = [
      { state: State.BEGAN, x: 60, y: 100, numberOfPointers: 1 },
      { state: State.ACTIVE, ...mapCenter },
      { state: State.END, ...mapCenter },
    ];
    await act(async () => fireGestureHandler(getByGestureTestId('plan-pan'), events));

    await act(async () => sync.setState({ connection: 'online' }));
    fireMapEvent('mapReady');
    expect(getMarker(0).props.coordinate).toEqual({
      latitude: expect.closeTo(45.005, 5),
      longitude: expect.closeTo(-107.995, 5),
    });
  });

  test('updates the scale bar on a pinch', async () => {
    await renderEditor('offline');
    expect(screen.getByText('200 m')).toBeTruthy();
    const events = [1, 2, 4].map((scale) => ({ state: State.ACTIVE, scale, focalX: 180, focalY: 240 }));
    await act(async () => fireGestureHandler(getByGestureTestId('plan-pinch'), events));
    expect(screen.getByText('50 m')).toBeTruthy();
  });
});
