import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';
import { doseFields, postDose } from '../support/doses.js';
import {
  careFields,
  familyDetails,
  logCare,
  newFamily,
  pull,
  recordsOf,
} from '../support/people.js';
import { forEachBackend } from './forEachBackend.js';

forEachBackend('visits and clinics', (backend) => {
  let owner, member, family, child;
  beforeEach(async () => ({ owner, member, family, child } = await newFamily(backend.url)));

  const FIELDS = {
    '/visits': () => ({ childId: child.id, date: '2025-06-10', symptoms: 'A cough' }),
    '/clinics': () => ({ familyId: family.id, name: 'Aoba' }),
    '/health-profiles': () => ({ childId: child.id }),
    '/care-events': () => careFields(child, { type: 'medicine', medicineName: 'Syrup' }),
    '/doses': () => doseFields(child),
  };
  const add = (person, path, fields) => person.create(path, { ...FIELDS[path](), ...fields });
  const assertFaults = (path, fields, faults) =>
    assertRefused(
      owner.call('post', path, { id: randomUUID(), ...FIELDS[path](), ...fields }),
      400,
      'invalid',
      faults,
    );

  test('a visit needs a date and either words or codes, and reads back as it was written', async () => {
    const clinic = await add(member, '/clinics', {
      phone: '０３ー１２３４−５６７８',
      hoursText: '9–12',
    });
    assert.equal(clinic.phone, '03-1234-5678');
    const plain = await add(owner, '/visits');
    const full = await add(member, '/visits', {
      symptoms: undefined,
      symptomCodes: ['cough', 'fever', 'cough'],
      time: '09:30',
      sinceOn: '2025-06-10',
      followUpOn: '2025-06-11',
      clinicId: clinic.id,
    });
    assert.deepEqual(
      [plain.symptomCodes, full.symptomCodes, full.symptoms],
      [[], ['fever', 'cough'], ''],
    );
    assert.deepEqual(await recordsOf(owner, child, 'visit'), [plain, full]);
    assert.deepEqual(await recordsOf(owner, child, 'clinic'), [clinic]);
  });

  test('deleting a clinic keeps its visits and doses, and those that arrive afterwards', async () => {
    const { id: clinicId } = await add(owner, '/clinics');
    const visit = await add(member, '/visits', { clinicId });
    await postDose(member, child, { clinicId });
    const { cursor } = await pull(member, child);

    await owner.delete(`/clinics/${clinicId}`);
    const { changes } = await pull(member, child, cursor);
    assert.deepEqual(
      changes.map(({ type, deleted, record }) => [type, deleted || record.clinicId]),
      [
        ['clinic', true],
        ['visit', null],
        ['dose', null],
      ],
    );
    const late = [
      await add(member, '/visits', { clinicId }),
      await postDose(member, child, { clinicId, doseNo: 2 }),
      (await member.patch(`/visits/${visit.id}`, { clinicId, note: 'Better' })).record,
    ];
    assert.deepEqual(
      late.map((record) => record.clinicId),
      [null, null, null],
    );
  });

  test('a clinic of another family is refused, even to a member of both', async () => {
    const { family: other } = await owner.post('/families', familyDetails());
    const theirs = await add(owner, '/clinics', { familyId: other.id });
    for (const path of ['/visits', '/doses']) {
      for (const clinicId of [theirs.id, randomUUID()]) {
        await assertFaults(path, { clinicId }, { clinicId: 'unknownClinic' });
      }
    }
  });

  test('two phones that each start a child’s profile make one, and no allergy is lost', async () => {
    await add(owner, '/health-profiles', {
      allergies: 'Egg',
      conditions: 'Asthma',
      baseVersion: 0,
    });
    await add(member, '/health-profiles', { allergies: 'Milk', baseVersion: 0 });
    const profiles = await recordsOf(owner, child, 'healthProfile');
    assert.deepEqual(
      profiles.map(({ allergies, conditions, history }) => [
        allergies,
        conditions,
        history[0].replaced,
      ]),
      [['Milk', 'Asthma', { allergies: 'Egg' }]],
    );
  });

  test('a medicine is a care event with a name, which no other type has', async () => {
    const given = await logCare(member, child, { type: 'medicine', medicineName: ' 解熱剤 ' });
    assert.equal(given.medicineName, '解熱剤');
    assert.deepEqual(await recordsOf(owner, child, 'careEvent'), [given]);
    await assertFaults('/care-events', { type: 'bath' }, { medicineName: 'notApplicable' });
  });

  test('a bad field is named', async () => {
    backend.clock.set('2025-06-10T00:30:00+09:00');
    for (const [path, name, value, fault] of [
      ['/visits', 'date', '2025-06-11', 'inFuture'],
      ['/visits', 'symptoms', ' \n', 'noSymptoms'],
      ['/visits', 'symptoms', ['fever'], 'invalid'],
      ['/visits', 'symptomCodes', ['constructor'], 'invalid'],
      ['/visits', 'time', '24:00', 'invalid'],
      ['/visits', 'sinceOn', '2025-06-11', 'afterVisit'],
      ['/visits', 'followUpOn', '2025-06-10', 'notAfterVisit'],
      ['/visits', 'clinicId', 'aoba', 'invalid'],
      ['/visits', 'diagnosis', '𠮷'.repeat(2001), 'tooLong'],
      ['/clinics', 'name', '　', 'required'],
      ['/clinics', 'phone', 'call us', 'badPhone'],
      ['/clinics', 'phone', 312345678, 'invalid'],
      ['/health-profiles', 'allergies', 'a\0', 'badCharacters'],
      ['/care-events', 'medicineName', ' ', 'required'],
    ]) {
      await assertFaults(path, { [name]: value }, { [name]: fault });
    }
  });
});
