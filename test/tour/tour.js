// A walk through the app as the sample family's mother, in either language. It changes nothing.
const SETTLING_MS = 350;

function createGuide(phone, onStop) {
  const { page, t } = phone;
  const button = (key, values) => page.getByRole('button', { name: t(key, values) }).first();
  const item = (testId) => phone.item(testId).first();

  async function stop(name) {
    await page.waitForTimeout(SETTLING_MS);
    await onStop(name);
  }

  /** Opens `way` (a locator, or the key of a button's words), looks, does what is `inside`, and returns. */
  async function visit(name, way, inside, wayBack = 'common.back') {
    await (typeof way === 'string' ? button(way) : way).click();
    await stop(name);
    await inside?.();
    await phone.button(t(wayBack)).last().click();
  }

  const tab = (name) => phone.openTab(t(`tabs.${name}`)).then(() => stop(name.toLowerCase()));
  const choose = (name, key) => phone.choose(t(key)).then(() => stop(name));
  return { page, button, item, stop, visit, tab, choose };
}

async function everyDay({ item, visit, tab, choose }) {
  await tab('Home');
  await visit('temperature', 'care.buttons.temp', null, 'common.cancel');
  await tab('Diary');
  await visit('entry', item('entry'), async () => {
    await visit('photo', item('photo'));
    await visit('share', 'sharing.title');
  });
  await visit('entry-editor', 'diary.write');
  await visit('diary-search', 'diary.search');
  await tab('Log');
  await visit('care-editor', 'care.add');
  await choose('log-week', 'care.spans.week');
  await choose('log-month', 'care.spans.month');
  await tab('Calendar');
}

async function babysHealth({ page, item, visit, tab }) {
  await tab('Health');
  await visit('vaccinations', 'vaccines.title', async () => {
    await visit(
      'vaccine-sheet',
      item('appointment')
        .getByRole('button', { name: /^About|について/ })
        .first(),
      null,
      'common.close',
    );
    await visit('postpone', 'vaccines.postpone');
    await visit('mark-done', 'vaccines.markDone');
  });
  await visit('handbook', 'handbook.title', () =>
    visit('handbook-page', page.getByRole('button', { name: /2 months|2か月/ }).first(), () =>
      visit('handbook-item', page.getByRole('button', { name: /Feeds well|おっぱい/ })),
    ),
  );
  await visit('growth', 'growth.title', () => visit('measurement', 'growth.add'));
}

async function brothersHealth({ page, button, item, stop, visit, tab }) {
  await tab('Home');
  await button('family.switchChild').click();
  await stop('switcher');
  await page.getByRole('radio').last().click();
  await stop('home-fever');
  await visit('doctor', 'doctor.title');
  await tab('Health');
  await visit('visits', button('visits.title'), async () => {
    await visit('visit', item('visit'));
    await visit('visit-editor', 'visits.add');
  });
  await visit('clinics', 'clinics.title', () =>
    visit('clinic', item('clinic'), () => visit('clinic-editor', 'clinics.edit')),
  );
  await visit('teeth', 'teeth.title', () => visit('tooth', 'records.tooth.values.position.5'));
}

async function settings({ page, visit, tab }) {
  await tab('More');
  await visit('profile', page.getByRole('button', { name: /@/ }).first());
  await visit('child', page.getByRole('button', { name: /^はな/ }));
  await visit('photobook', 'more.photobook', () => visit('book-picker', 'photobook.begin'));
  await visit('family', 'family.settings', () => visit('family-deletion', 'family.deletion.title'));
  for (const key of [
    'reminders.confirm.title',
    'family.invite',
    'family.joinWithCode',
    'more.createFamily',
    'account.changePassword',
    'more.support.title',
    'more.about.title',
    'account.deletion.title',
  ]) {
    await visit(key, key);
  }
  await visit('reminders', page.getByRole('button', { name: /^(Reminders|お知らせ)$/ }));
}

export const TOUR = { everyDay, babysHealth, brothersHealth, settings };

/** Walks one part of the TOUR, calling `onStop(name)` on each screen. */
export const walk = (part, phone, onStop) => part(createGuide(phone, onStop));
