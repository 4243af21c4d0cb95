import { isConfident, rerankByRegion } from './recognition';

describe('isConfident', () => {
  test.each([
    [0.5, true],
    [0.499, false],
  ])('for a confidence of %d returns %s', (confidence, expected) => {
    expect(isConfident({ candidates: [{ id: 'walleye', confidence }], issue: null })).toBe(
      expected,
    );
  });

  test('returns false for a photo with an issue, whatever its confidence', () => {
    expect(isConfident({ candidates: [{ id: 'walleye', confidence: 0.9 }], issue: 'blurry' })).toBe(
      false,
    );
  });
});

describe('rerankByRegion', () => {
  const candidates = [
    { id: 'zander', confidence: 0.6 },
    { id: 'walleye', confidence: 0.3 },
  ];
  const isWalleye = (id) => id === 'walleye';

  test('ranks a local species above a foreign look-alike', () => {
    expect(rerankByRegion(candidates, isWalleye)).toEqual([
      { id: 'walleye', confidence: expect.closeTo(0.612) },
      { id: 'zander', confidence: expect.closeTo(0.184) },
    ]);
  });

  test('changes nothing when every candidate is local', () => {
    expect(rerankByRegion(candidates, () => true)).toEqual(candidates);
  });

  test('keeps a nearly certain species first outside its range', () => {
    const certain = [
      { id: 'zander', confidence: 0.97 },
      { id: 'walleye', confidence: 0.02 },
    ];
    expect(rerankByRegion(certain, isWalleye)[0].id).toBe('zander');
  });

  test('does not make an unlikely local species confident', () => {
    const uncertain = [
      { id: 'zander', confidence: 0.3 },
      { id: 'walleye', confidence: 0.1 },
    ];
    expect(rerankByRegion(uncertain, isWalleye)[0].confidence).toBeLessThan(0.2);
  });
});
