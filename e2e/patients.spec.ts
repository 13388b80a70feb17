import { expect, test } from './support/test';

const yearsAgo = (years, daysLater = 0) => {
  const date = new Date();
  date.setFullYear(date.getFullYear() - years, date.getMonth(), date.getDate() + daysLater);
  return [date.getDate(), date.getMonth() + 1, date.getFullYear()].map(String);
};

test('check 2: a patient born 17 years ago is refused', async ({ app, clinic }) => {
  await app.join();
  await app.tap('Add patient');
  await app.fillPatient('Tess', 'Young', yearsAgo(17));
  await app.tap('Done');
  await expect(app.text('This app is for adult patients only.')).toBeVisible();
  expect(await clinic.stored('patient')).toEqual([]);

  await app.fillPatient('Tess', 'Young', yearsAgo(18, -1));
  await app.tap('Done');
  await expect(app.heading('Tess Young')).toBeVisible();

  await app.tap('Edit');
  await app.fillPatient('Tess', 'Young', yearsAgo(17));
  await app.tap('Done');
  await expect(app.text('This app is for adult patients only.')).toBeVisible();
});

test('a birth date is typed straight through, and read back with its month as a word', async ({
  app,
  clinic,
}) => {
  await app.join();
  await app.tap('Add patient', 'Done');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter the first name.',
    'Enter the last name.',
    'Enter the day, month and year.',
  ]);

  await app.fill({
    'First name': '  Zoë ',
    'Last name': 'van  der Berg',
    'E-mail (optional)': ' Zoe@Example.com ',
  });
  await app.field('Day').click();
  await app.page.keyboard.type('3/041990');
  await expect(app.text('Born 3 Apr 1990')).toBeVisible();
  await app.tap('Done');
  await expect
    .poll(() => clinic.stored('patient'))
    .toMatchObject([
      {
        firstName: 'Zoë',
        lastName: 'van der Berg',
        dateOfBirth: '1990-04-03',
        email: 'zoe@example.com',
        phone: null,
      },
    ]);
});

test('the same name and birth date warns, and is allowed', async ({ app, clinic }) => {
  await clinic.addPatient();
  await app.join();
  await app.tap('Add patient');
  await app.fillPatient('maya', 'LINDQVIST');
  await expect(app.text(/is already a patient/)).toBeVisible();
  await app.tap('Done');
  await expect.poll(() => clinic.stored('patient')).toHaveLength(2);
});

test('search ignores case, accents and word order', async ({ app, clinic }) => {
  await clinic.addPatient();
  await clinic.addPatient({
    firstName: 'Łucja',
    lastName: 'Muñoz-O’Brien',
    dateOfBirth: '1971-11-02',
  });
  await app.join();
  await app.fill({ 'Search patients': " LUCJA  o'brien munoz" });
  await expect(app.text('Łucja Muñoz-O’Brien')).toBeVisible();
  await expect(app.text('Maya Lindqvist')).toBeHidden();

  await app.fill({ 'Search patients': 'nobody' });
  await expect(app.heading('No patient matches')).toBeVisible();
});

test('Cancel asks before it lets typed text go', async ({ app, clinic }) => {
  await clinic.addPatient();
  await app.join();
  await app.tap('Add patient');
  await app.fill({ 'First name': 'Half' });
  await app.tap('Cancel', 'Keep editing');
  await expect(app.field('First name')).toHaveValue('Half');

  await app.tap('Cancel', 'Discard');
  await expect(app.text('Maya Lindqvist')).toBeVisible();
  await expect(app.button(/^Resume/)).toBeHidden();
});

test('a long list has a letter rail that jumps to a surname', async ({ app, clinic }) => {
  for (const letter of 'ABCDEFGHIJKLMNOPQRSTUVWXYZ') {
    for (const firstName of ['Ann', 'Bea'])
      await clinic.addPatient({ firstName, lastName: `${letter}ay` });
  }
  await app.join();
  const rail = await app.page.getByRole('slider', { name: 'Jump to a letter' }).boundingBox();
  await app.page.mouse.click(rail.x + rail.width - 10, rail.y + rail.height - 4);
  await expect(app.text('Bea Zay')).toBeInViewport();
});
