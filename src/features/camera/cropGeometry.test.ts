import { moveCorner, orderFromTopLeft, turnCorner, WHOLE_PHOTO } from './cropGeometry';

test('a clockwise turn brings the top-left corner to the top right', () => {
  expect(turnCorner({ x: 0, y: 0 }, 1)).toEqual({ x: 1, y: 0 });
});

test.each([0, 1, 2, 3])('a negative count undoes %i turns', (quarterTurns) => {
  expect(turnCorner(turnCorner({ x: 0.25, y: 0.5 }, quarterTurns), -quarterTurns)).toEqual({
    x: 0.25,
    y: 0.5,
  });
});

test.each([0, 1, 2, 3])(
  'after %i turns the first ordered corner is shown at the top left',
  (quarterTurns) => {
    expect(turnCorner(orderFromTopLeft(WHOLE_PHOTO, quarterTurns)[0], quarterTurns)).toEqual({ x: 0, y: 0 });
  },
);

test('a corner stays within the photo', () => {
  expect(moveCorner(WHOLE_PHOTO, 0, { x: -0.5, y: 0.25 })[0]).toEqual({ x: 0, y: 0.25 });
});

test('a move that would fold the outline is ignored', () => {
  expect(moveCorner(WHOLE_PHOTO, 0, { x: 0.8, y: 0.8 })).toBe(WHOLE_PHOTO);
});
