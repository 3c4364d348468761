export default {
  doctor: {
    title: 'Show the doctor',
    summary: 'The last few days on one page',
    latestReading: 'Latest: {{reading}} · {{ago}}',
    span: '{{days}} days',
    language: 'Language of this page',
    languageName: 'English',
    notes: 'Allergies and conditions',
    prompts: {
      allergies: 'Foods, medicines and the reaction. If there are none, write “None”.',
      conditions: 'Ongoing or past illnesses, and regular medicines.',
    },
    addTemperature: 'Add a temperature',
    medicines: 'Medicine given',
    addMedicine: 'Add a medicine',
    life: 'Feeds, diapers and sleep',
    figures: { feed: 'Feeds', diaper: 'Wet diapers', sleep: 'Sleep' },
    changes_one: '{{count}} change',
    changes_other: '{{count}} changes',
    lastDay: 'Last 24 hours',
    usual: 'Usual',
    todaySoFar: 'Today so\u00A0far',
    usualBasis:
      '“Usual” is the daily average of what was logged in the two weeks before these days.',
    visits: 'Recent visits',
    vaccinations: 'Recent vaccinations',
    noAdvice: 'This is what the family recorded. Hibinoki gives no diagnosis or medical advice.',
  },
  records: {
    healthProfile: {
      name: 'Allergies, conditions and cards',
      ops: { create: 'Allergies, conditions and cards' },
      fields: {
        allergies: 'Allergies',
        conditions: 'Conditions',
        eligibilityCardKey: '資格確認書 (insurance)',
        subsidyCardKey: '医療証 (subsidy)',
      },
    },
  },
};
