import { findHandleOffset, hasRoomForFrameRate } from './toolbarPlacement';

const SAFE_AREA = { x: 0, y: 40, width: 400, height: 760 };
const createLabel = (x, width) => ({ x, y: 50, width, height: 38 });

test('the toolbar stays while the widgets keep to the corners', () => {
  expect(findHandleOffset(SAFE_AREA, [createLabel(10, 90), createLabel(340, 50)])).toBeNull();
});

test('a label at the top centre moves the handle to its side', () => {
  // The label reaches 55 dp from the centre, and half of the handle is 25 dp.
  expect(findHandleOffset(SAFE_AREA, [createLabel(145, 110)])).toEqual({ x: 80, y: 0 });
});

test('a bar across the top moves the handle below it', () => {
  expect(findHandleOffset(SAFE_AREA, [createLabel(0, 400)])).toEqual({ x: 0, y: 40 });
});

test('the handle stays reachable when widgets fill the screen', () => {
  expect(findHandleOffset(SAFE_AREA, [SAFE_AREA])).toEqual({ x: 0, y: 0 });
});

test('a title just below the buttons hides only the frame rate', () => {
  const frames = [{ x: 50, y: 100, width: 300, height: 80 }];
  expect(findHandleOffset(SAFE_AREA, frames)).toBeNull();
  expect(hasRoomForFrameRate(SAFE_AREA, frames)).toBe(false);
});
