import { LIMITS, TEXT_LIMITS } from '../limits';
import { consentSchema } from '../records/chartRecords';
import {
  PNG_DATA_URL,
  consentAnswersSchema,
  openForm,
  signedWording,
  storedScopes,
  toggleScope,
} from './consentForm';
import { wordingSections } from './wording';

const ink = (...lengths) => ({
  strokes: lengths.map((length) => ({ points: Array(length).fill({}) })),
  image: `${PNG_DATA_URL}AAAA`,
});
const ANSWERS = { scopes: ['clinical'], adultConfirmed: true, signedName: 'Maya', ink: ink(20) };
const TEMPLATE = { id: 't', version: 3, title: 'Photos', body: 'Text.', validityMonths: null };

test('"Clinical record only" and the other boxes clear each other', () => {
  const tick = (...boxes) => boxes.reduce(toggleScope, []);
  expect(tick('marketing', 'training', 'clinical')).toEqual(['clinical']);
  expect(tick('clinical', 'marketing', 'training')).toEqual(['marketing', 'training']);
  expect(tick('marketing', 'marketing')).toEqual([]);
  expect(storedScopes(['marketing', 'training'])).toEqual(['clinical', 'training', 'marketing']);
});

test.each([
  ['20 points in one stroke', {}, undefined],
  ['20 points across strokes', { ink: ink(10, 9, 1) }, undefined],
  ['19 points', { ink: ink(10, 9) }, 'That signature is too short. Please sign in full.'],
  ['no ink', { ink: ink() }, 'Add your signature.'],
  ['points with no image', { ink: { ...ink(30), image: 'data:,' } }, 'Add your signature.'],
  ['no scope', { scopes: [] }, 'Tick at least one box.'],
  ['no age confirmation', { adultConfirmed: false }, 'Confirm that you are 18 or older.'],
  ['a name of spaces', { signedName: ' \u00a0\u200b ' }, 'Print your full name.'],
])('a form with %s', (_case, changed, problem) => {
  const { error } = consentAnswersSchema.safeParse({ ...ANSWERS, ...changed });
  expect(error?.issues[0].message).toBe(problem);
});

test('the end date that is shown is the one that is stored, in a short month too', () => {
  const form = openForm({ ...TEMPLATE, validityMonths: 1 }, 'Clinic', new Date(2027, 0, 31, 12));
  expect(form.wording).toContain('valid for 1 month and ends on 28 Feb 2027.');
  expect(form.expiresAt).toBe(new Date(2027, 1, 28, 12).toISOString());
});

test('the longest template leaves room for the form’s own sentences', () => {
  const body = 'x'.repeat(TEXT_LIMITS.templateBody);
  const longest = { ...TEMPLATE, body, validityMonths: LIMITS.validityMonths };
  const wording = signedWording(openForm(longest, 'Clinic', new Date()), ['training']);
  expect(consentSchema.shape.bodySnapshot.parse(wording)).toBe(wording);
  expect(wording.match(/[☐☑] \w+/g)).toEqual([
    '☐ Clinical',
    '☐ Share',
    '☑ Internal',
    '☐ Marketing',
    '☑ I',
  ]);
});

test('only a short first line that is no sentence or list item heads a section', () => {
  expect(
    wordingSections('Your care\nText.\n \n\nA sentence.\nMore\n\n- one\n- two\n\nEnd'),
  ).toEqual([
    { heading: 'Your care', lines: ['Text.'] },
    { heading: null, lines: ['A sentence.', 'More'] },
    { heading: null, lines: ['- one', '- two'] },
    { heading: null, lines: ['End'] },
  ]);
});
