export default {
  tabs: { Calendar: 'Calendar' },
  calendar: {
    dots: {
      diary: 'Diary',
      care: 'Care',
      visit: 'Visit',
      vaccine: 'Vaccine',
      handbook: 'Handbook',
    },
    empty: 'Nothing is recorded for this day. Days with records have a mark under the date.',
    appointment: 'Vaccination planned',
    followUp: 'Follow-up visit',
    doseGiven: 'Vaccination done',
  },
};
