import { createMask, MASK_SIZE } from '../mask';

/** Returns a prediction of equally high horizontal bands, one for each of `levels`. */
function createPrediction(levels: number[]) {
  const prediction = new Uint8ClampedArray(MASK_SIZE ** 2);
  levels.forEach((level, index) =>
    prediction.fill(level, (index * prediction.length) / levels.length),
  );
  return prediction;
}

describe('createMask', () => {
  it('bounds the foreground and ignores faint haze', () => {
    const { bounds } = createMask(createPrediction([30, 255, 255, 0]));

    expect(bounds).toEqual({ left: 0, top: 0.25, right: 1, bottom: 0.75 });
  });

  it('makes a fairly certain foreground opaque', () => {
    expect(createMask(createPrediction([190, 0])).alpha[0]).toBe(255);
  });

  it.each([
    ['an empty mask', [0], /empty/],
    ['a mask with a tiny foreground', [255, ...Array(63).fill(0)], /empty/],
    ['a full mask', [255], /whole photo/],
    ['a mostly semi-transparent mask', [255, 128, 128, 0], /semi-transparent/],
  ])('refuses %s', (_name, levels, message) => {
    expect(() => createMask(createPrediction(levels))).toThrow(message);
  });
});
