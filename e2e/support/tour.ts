import { expect } from '@playwright/test';

import { OWNER } from '../../demo/SampleClinic';
import type { App } from './App';
import { ghost, openCamera } from './camera';
import { chooseTemplate, drawStroke, openForm } from './consent';
import { Exporter } from './exports';

/** A button's name, or anything else to do. */
type Step = string | RegExp | ((app: App) => Promise<unknown>);

const maya: Step = (app) => app.openPatient();
const priya: Step = async (app) => {
  await app.fill({ 'Search patients': 'priya' });
  await app.openPatient('Priya Raman');
};
const tab = (name: string) => (app: App) => app.tab(name);
const type = (values: Record<string, string>) => (app: App) => app.fill(values);
const see = (text: string | RegExp) => (app: App) => expect(app.text(text).first()).toBeVisible();
const exportFor = (purpose) => (app: App) => new Exporter(app).selectAllFor(purpose);
const settings: Step = (app) => app.openSettings();
const form: Step = (app) => openForm(app);
const lockFor = (name: string): Step[] => [
  (app) => app.lock(),
  (app) => app.page.getByRole('radio', { name }).click(),
];
const camera: Step[] = [maya, openCamera, (app) => expect(ghost(app)).toBeVisible()];
const photo: Step[] = [
  maya,
  (app) =>
    app
      .button(/^Face front photo/)
      .first()
      .click(),
];

/** The way to every screen and dialog of the demo clinic, from the Owner's Patients tab. */
export const TOURS: Record<string, Record<string, Step[]>> = {
  patients: {
    'patient list': [],
    'no match': [type({ 'Search patients': 'Lindqvist Junior' })],
    'add patient': [
      'Add patient',
      type({ 'Last name': 'Lindqvist' }),
      'Done',
      see('Enter the first name.'),
    ],
    'discard typing': ['Add patient', type({ 'Last name': 'Lindqvist' }), 'Cancel'],
    patient: [maya],
    'visit note': [maya, (app) => app.button('Add note').first().click()],
    'edit patient': [maya, 'Edit', see('Date of birth')],
    'delete patient': [maya, 'Edit', 'Delete patient'],
    'password dialog': [maya, 'Edit', 'Delete patient', 'Delete'],
    lock: lockFor(OWNER.name),
    'forgot Owner’s PIN': [...lockFor(OWNER.name), 'Forgot PIN'],
    'forgot staff PIN': [...lockFor('Tom Becker'), 'Forgot PIN'],
    'sign-in': [...lockFor(OWNER.name), 'Owner sign-in'],
  },
  photos: {
    camera,
    'custom area': [...camera, '+ Custom'],
    review: [...camera, 'Take photo', see('Retake')],
    'discard photo': [...camera, 'Take photo', see('Retake'), 'Back'],
    photo: [...photo, see('Change area')],
    'change area': [...photo, 'Change area'],
    'taken in error': [...photo, 'Taken in error'],
    compare: [maya, 'Compare', see('Slider')],
    'side by side': [maya, 'Compare', (app) => app.text('Side by side').click()],
  },
  consent: {
    'consent tab': [maya, tab('Consent')],
    'consent record': [
      maya,
      tab('Consent'),
      /Consent to clinical photography/,
      see('Patient’s copy'),
    ],
    withdrawal: [maya, tab('Consent'), 'Withdraw consent'],
    'takedown list': [priya, 'Show the takedown list'],
    'exports tab': [priya, tab('Exports')],
    'choose a form': [maya, 'Collect consent', see('Choose a form for')],
    'export blocked': [maya, exportFor('Marketing')],
    'export allowed': [maya, exportFor('Send to patient')],
    'photo options': [
      maya,
      'Export',
      (app) =>
        app
          .button(/^Options for/)
          .first()
          .click(),
    ],
    'export result': [maya, exportFor('Send to patient'), (app) => new Exporter(app).export()],
    'hand-over': [maya, 'Collect consent', (app) => chooseTemplate(app)],
    'consent form': [maya, form],
    'form with errors': [maya, form, 'Submit', see('Still needed')],
    'signature pad': [maya, form, 'Tap to sign', (app) => drawStroke(app)],
    'exit PIN': [maya, form, 'Staff unlock'],
    'hand back': [maya, form, 'I don’t agree'],
  },
  settings: {
    're-authentication': [tab('Settings')],
    settings: [settings],
    'clinic details': [settings, /^Juniper/],
    countries: [settings, /^Juniper/, /^Country/],
    staff: [settings, 'Staff'],
    'add staff': [settings, 'Staff', 'Add staff member'],
    rename: [settings, 'Staff', /^Tom/, 'Rename'],
    'reset PIN': [settings, 'Staff', /^Tom/, 'Reset PIN'],
    'staff member and toast': [
      settings,
      'Staff',
      /^Tom/,
      'Reset PIN',
      type({ 'New PIN': '1357', 'Repeat PIN': '1357' }),
      'Set PIN',
      see('PIN changed.'),
    ],
    templates: [settings, 'Consent templates'],
    template: [settings, 'Consent templates', /^Consent to/],
    'export settings': [settings, 'Export settings'],
    'auto-lock': [settings, 'Auto-lock'],
    'deleted patients': [settings, 'Deleted patients'],
    subscription: [settings, 'Subscription'],
    'change password': [settings, 'Change password'],
    'sign out': [settings, 'Sign out'],
  },
};

async function goTo(app: App, steps: Step[]) {
  for (const step of steps) await (typeof step === 'function' ? step(app) : app.tap(step));
}

/** Reaches each stop, hands it to `inspect`, and comes back by way of the lock. */
export async function walk(
  app: App,
  stops: Record<string, Step[]>,
  inspect: (name: string) => Promise<void>,
) {
  await app.join();
  for (const [name, steps] of Object.entries(stops)) {
    await goTo(app, steps);
    await inspect(name);
    await app.leaveAndReturn();
    await app.unlock();
  }
}
