import { BUILT_IN_AREAS } from './areas';
import { areaChips, chipFor, ghostOf, nextDueChip, resolveArea, sideOf } from './chips';

/** A visit's photos, a minute apart. */
const visit = (day, ...areas) =>
  areas.map((area, at) => ({
    id: `${day}.${at}`,
    visitId: `visit ${day}`,
    area,
    capturedAt: `2026-03-0${day}T10:0${at}:00.000Z`,
    takenInError: null,
  }));
const custom = (name, day) => ({ id: name, name, createdAt: `2026-01-0${day}T10:00:00.000Z` });
const inError = (photo) => ({ ...photo, takenInError: { reason: 'Wrong patient' } });
const names = (chips) => chips.map(({ area }) => area);

describe('chips', () => {
  test('names that differ in case or spacing are one chip, spelt as it first was', () => {
    const customAreas = [custom('jawline  LEFT', 2), custom('Jawline left', 1), custom('lips', 3)];
    expect(names(areaChips([], customAreas))).toEqual([...BUILT_IN_AREAS, 'Jawline left']);
  });

  test.each([
    [' lips ', { area: 'Lips', isCustomArea: false, isNew: false }],
    ['JAWLINE   left', { area: 'Jawline left', isCustomArea: true, isNew: false }],
    [' Left  hand ', { area: 'Left hand', isCustomArea: true, isNew: true }],
  ])('typing “%s” files under %j', (typed, filed) => {
    expect(resolveArea(typed, [custom('Jawline left', 1)])).toEqual(filed);
  });

  test('the last visit’s areas lead, and keep their places as they are ticked', () => {
    const photos = [...visit(1, 'Hands'), ...visit(2, 'Neck', 'Lips', 'Neck'), ...visit(3, 'Lips')];
    const chips = areaChips(photos, [], 'visit 3');
    expect(chips.slice(0, 3)).toMatchObject([
      { area: 'Neck', repeats: true, taken: false },
      { area: 'Lips', repeats: true, taken: true },
      { area: 'Face front', repeats: false, taken: false },
    ]);
    expect(chips.at(-1)).toMatchObject({ area: 'Hands', repeats: false });
  });

  test('a visit whose photos were all taken in error is not repeated', () => {
    const chips = areaChips([...visit(1, 'Neck'), ...visit(2, 'Lips').map(inError)], []);
    expect(names(chips.filter(({ repeats }) => repeats))).toEqual(['Neck']);
  });

  test.each([
    [[], undefined, 'Neck'],
    [[], 'lips', 'Thighs'],
    [['Lips'], 'thighs', 'Neck'],
    [['Neck'], 'forehead', 'Lips'],
    [['Neck', 'Lips'], 'thighs', undefined],
  ])('with %j taken, the area due after %s is %s', (taken, after, due) => {
    const chips = areaChips(
      [...visit(1, 'Neck', 'Lips', 'Thighs'), ...visit(2, ...taken)],
      [],
      'visit 2',
    );
    expect(nextDueChip(chips, after)?.area).toBe(due);
  });

  test('only a name with one side in it gets the reminder', () => {
    const areas = ['Face left', 'RIGHT hand', 'Cleft chin', 'Left and right brow'];
    expect(areas.map(sideOf)).toEqual(['left', 'right', undefined, undefined]);
  });
});

describe('the ghost', () => {
  const ghostId = (photos, choice) =>
    ghostOf(chipFor(' LIPS', areaChips(photos, [], 'visit 3')), choice)?.id;

  test('is the latest by capture time, today’s included, or else the first', () => {
    const photos = [...visit(3, 'lips', 'Neck'), ...visit(1, 'Lips'), ...visit(2, 'Lips')];
    expect([ghostId(photos, 'latest'), ghostId(photos, 'first')]).toEqual(['3.0', '1.0']);
  });

  test('is never a photo taken in error, or of another area', () => {
    const marked = visit(2, 'Lips').map(inError);
    expect(ghostId([...visit(1, 'Lips'), ...marked], 'latest')).toBe('1.0');
    expect(ghostId([...visit(1, 'Neck'), ...marked], 'latest')).toBeUndefined();
  });
});
