import { toInstant, vaccinationsOf } from '@hibinoki/domain';
import { act, screen, within } from '@testing-library/react-native';
import { TABS, fullScreens, tabScreens } from '../src/screens/index.js';
import { welcomeScreens } from '../src/screens/welcome/index.js';
import { press, renderApp, settle } from './support/renderApp.js';

const TAB_WORDS = {
  Home: 'Today',
  Diary: 'A smile',
  Log: 'Feeds',
  Calendar: 'Cough',
  Health: '1 clinic',
  More: 'Theme',
};

// Each screen's name, words that it shows only once it has read its records, and its params.
const WELCOME_ROWS = {
  Welcome: ['Get started'],
  SignIn: ['I forgot my password'],
  ForgotPassword: ['Send the code', { email: '' }],
  ResetPassword: ['aya@hibinoki.test', { email: 'aya@hibinoki.test' }],
  NewAccount: ['Sign up'],
  InviteCode: ['Next'],
};

function signedInRows({ seeded, child, today }) {
  const byId = (type) => ({ id: seeded[type].id });
  const [{ doses }] = vaccinationsOf(child, [], today).suggestions;
  return {
    About: ['Crash reports'],
    Appointment: ['Afterwards', { date: today }],
    AppointmentEditor: ['Shots on this day', { doses, date: today }],
    Birth: ['Record the birth'],
    BookPicker: ['Preview'],
    BookPreview: ['Go to checkout'],
    CareEditor: ['Delete this record', byId('careEvent')],
    ChangePassword: ['Current password'],
    ChildCards: ['医療証 (subsidy)', { id: child.id }],
    ChildEditor: ['Archive', { id: child.id }],
    Clinic: ['Add the hours', byId('clinic')],
    ClinicEditor: ['Name of the clinic', byId('clinic')],
    Clinics: ['Aoba'],
    CommentEditor: ['Delete this comment', byId('comment')],
    ConfirmEmail: ['Send the code'],
    CopyDoses: ['Done date'],
    CreateFamily: ['Step 1 of 3'],
    CustomVaccine: ['Dose number'],
    DeleteAccount: ['Erase them too'],
    DeleteFamily: ['The Satos'],
    DiarySearch: [/every entry and comment/],
    Doctor: ['Allergies'],
    DoseEditor: ['Mark as not done', byId('dose')],
    Entry: ['Diary', byId('entry')],
    EntryEditor: ['Delete this entry', byId('entry')],
    FamilyEditor: ['Time zone'],
    FamilySettings: ['Aya (you)'],
    Growth: [/add your child’s sex/],
    Handbook: ['By age'],
    HandbookEditor: ['1-month check-up', { childId: child.id, itemId: 'm1-checkup' }],
    HandbookPage: ['1-month check-up', { id: 'm1' }],
    HealthNotes: ['Conditions (optional)'],
    Invite: ['Copy the code'],
    JoinFamily: ['Join the family'],
    MarkDone: ['Shots given', { doses, date: today }],
    MeasurementEditor: ['Delete this measurement', byId('measurement')],
    Order: ['Awaiting payment', byId('order')],
    Outbox: ['Everything is sent'],
    PhotoViewer: ['Save or share', { keys: seeded.entry.photoKeys, purpose: 'diary', at: 0 }],
    Photobook: ['Awaiting payment'],
    Profile: ['Your name'],
    Reminders: ['By email'],
    ShareEntry: ['Send the link', byId('entry')],
    Support: ['Your message'],
    Teeth: ['Not in yet'],
    ToothEditor: ['Central incisor', { childId: child.id, position: 5 }],
    Vaccinations: ['Done (1)'],
    Visit: ['Record a follow-up', byId('visit')],
    VisitEditor: ['Date of the visit', byId('visit')],
    Visits: ['Cough'],
  };
}

async function seed({ create, addPhoto, family, child, today }) {
  const about = { childId: child.id, date: today };
  const photoKeys = await Promise.all(Array.from({ length: 16 }, addPhoto));
  await create('/entries', { ...about, photoKeys: photoKeys.slice(8) });
  const entry = await create('/entries', {
    ...about,
    text: 'A smile',
    photoKeys: photoKeys.slice(0, 8),
  });
  const feed = { childId: child.id, type: 'feed', startAt: toInstant(Date.now()) };
  return {
    entry,
    order: await create('/orders', { familyId: family.id, photoKeys }),
    comment: await create('/comments', { entryId: entry.id, text: 'So sweet' }),
    careEvent: await create('/care-events', feed),
    clinic: await create('/clinics', { familyId: family.id, name: 'Aoba' }),
    visit: await create('/visits', { ...about, symptomCodes: ['cough'] }),
    measurement: await create('/measurements', { ...about, weightKg: 6 }),
    dose: await create('/doses', { ...about, vaccineCode: 'pcv', doseNo: 1, doneOn: today }),
  };
}

const expectWords = (Screen, words) =>
  expect(within(screen.UNSAFE_getByType(Screen)).getAllByText(words)[0]).toBeOnTheScreen();

/** Opens each of `screens` from the screen `From`, and returns there. */
async function expectEachToDraw(screens, rows, From) {
  expect(Object.keys(rows).sort()).toEqual(Object.keys(screens).sort());
  const { navigation } = screen.UNSAFE_getByType(From).props;
  for (const [name, [words, params]] of Object.entries(rows)) {
    await act(async () => navigation.navigate(name, params));
    await settle(100);
    expectWords(screens[name], words);
    if (screens[name] !== From) await act(async () => navigation.goBack());
    await settle();
  }
}

test('every screen before signing in draws', async () => {
  await renderApp({ isSignedOut: true });
  await expectEachToDraw(welcomeScreens, WELCOME_ROWS, welcomeScreens.Welcome);
});

test('every screen that opens over a tab draws, and so does every tab', async () => {
  const app = await renderApp({ seed });
  await expectEachToDraw({ ...tabScreens, ...fullScreens }, signedInRows(app), TABS[0].screen);
  for (const { name, screen: Screen } of TABS) {
    await press(new RegExp(`^${name}`), 'tab');
    expectWords(Screen, TAB_WORDS[name]);
  }
});
