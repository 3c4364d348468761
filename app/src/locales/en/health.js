export default {
  tabs: { Health: 'Health' },
  health: {
    noneYet: 'None yet',
    notRecorded: 'Not recorded',
    overdue: 'Overdue',
    tomorrow: 'Tomorrow',
    inDays: 'In {{count}} days',
    showAll: 'Show all {{total}}',
    orMore: '{{fever}} or more',
    chartSpoken: 'Temperature chart. Readings: {{readings}}. Medicines given: {{medicines}}.',
    readings: {
      earlierFever: 'Already {{fever}} or more, before this chart',
      firstFever: 'First of {{fever}} or more',
      highest: 'Highest',
      latest: 'Latest',
    },
  },
  time: { patterns: { feverDay: 'EEE d', feverDayShort: 'do' } },
};
