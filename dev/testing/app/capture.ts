// Interactions with the capture forms that are gestures, or that take several taps.
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { OUTLINE_HEIGHT, OUTLINE_WIDTH, type Point } from '@tiedown/domain';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton } from './interactions';

/** Points on the diagram of a car. */
export const HOOD: Point = [80, 150];
export const ROOF: Point = [210, 150];
export const LEFT_REAR_DOOR: Point = [216, 258];

const SURFACE_SIZE = 100;

const SIGNATURE_POINTS: Point[] = [
  [10, 70],
  [30, 20],
  [50, 70],
  [90, 40],
];

async function layOutImage(name: string | RegExp, width: number, height: number): Promise<void> {
  const image = await screen.findByRole('img', { name });

  await fireEventAsync(image, 'layout', { nativeEvent: { layout: { width, height } } });
  // A gesture receives the callbacks of the latest render in a later task.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** Drags a finger over the drawing surface with `label`. Points are percentages of its size. */
export async function drawStroke(label: string, points: Point[]): Promise<void> {
  await layOutImage(label, SURFACE_SIZE, SURFACE_SIZE);
  const [start, ...moves] = points.map(([x, y]) => ({ x, y, state: State.ACTIVE }));

  await act(() => {
    fireGestureHandler(getByGestureTestId('drawing'), [
      { ...start, state: State.BEGAN },
      { ...start },
      ...moves,
      { state: State.END },
    ]);
    return Promise.resolve();
  });
}

export function drawSignature(): Promise<void> {
  return drawStroke('Signature pad', SIGNATURE_POINTS);
}

/** Taps the vehicle diagram at a point of its view box. */
export async function tapDiagram([x, y]: Point): Promise<void> {
  await layOutImage(/^Vehicle diagram/, OUTLINE_WIDTH, OUTLINE_HEIGHT);

  await act(() => {
    fireGestureHandler(
      getByGestureTestId('diagram'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y })),
    );
    return Promise.resolve();
  });
}

export async function addMark(point: Point, typeLabel: string): Promise<void> {
  await tapDiagram(point);
  await pressButton(typeLabel);
}

/** Opens the camera from the tile with `tileLabel`, takes the photos and returns to the form. */
export async function takePhotos(photoCount = 1, tileLabel = 'Add photo'): Promise<void> {
  await pressButton(tileLabel);
  for (let index = 0; index < photoCount; index += 1) await pressButton('Take photo');
  await pressButton('Done');
}

/** Lists the URI of each photo or signature on screen. */
export function listImageUris(): string[] {
  return screen
    .queryAllByTestId('stored-image')
    .flatMap(({ props }) => (props.source as { uri: string }[]).map(({ uri }) => uri));
}

/** Sends each image on screen the native events of a successful or a failed load. */
export async function finishImageLoads(result: 'loaded' | 'failed' = 'loaded'): Promise<void> {
  for (const image of await screen.findAllByTestId('stored-image')) {
    for (const eventName of result === 'loaded' ? ['load', 'display'] : ['error']) {
      await fireEventAsync(image, eventName, { nativeEvent: {} });
    }
  }
}

/** Draws an arrow on the photo that is open in the annotation editor, and returns to the form. */
export async function drawArrow(): Promise<void> {
  await drawStroke('Photo to draw on', [
    [20, 80],
    [60, 40],
  ]);
  await pressButton('Done');
}

/** On iOS the system's picker is in a sheet. On Android it lies over the field. */
export async function chooseCurrency(currency: string): Promise<void> {
  const isWheel = Platform.OS === 'ios';

  if (isWheel) await pressButton(/^Currency/);
  await fireEventAsync(screen.UNSAFE_getByProps({ prompt: 'Currency' }), 'valueChange', currency);
  if (isWheel) await pressButton('Done');
}
