export default {
  growth: {
    title: 'Growth',
    add: 'Add a measurement',
    addFirst: 'Add the first measurement',
    empty: 'No measurements yet',
    emptyHint:
      'Add a weight or a height to start the chart. Figures from the handbook’s birth record and check-ups show here too.',
    beforeBirth: 'The chart starts at birth',
    beforeBirthHint: 'Once your baby is born, you can follow their weight, height and head here.',
    notMeasured: 'Not measured yet',
    headOf: 'head\u00A0{{figure}}',
    chart: 'Chart of {{measure}} by age. Latest: {{latest}}',
    ageIn: { months: 'Age in months', years: 'Age in years' },
    band: {
      f: 'The band holds 94 in 100 girls in Japan (3rd to 97th percentile). Healthy children can be outside it too.',
      m: 'The band holds 94 in 100 boys in Japan (3rd to 97th percentile). Healthy children can be outside it too.',
      none: 'To see the national range, add your child’s sex to their details.',
    },
    credit: 'Adapted from the Children and Families Agency’s 2023 growth survey',
    weightHint: 'Kilograms or grams: 3.2 or 3200',
    anyOne: 'One figure is enough.',
  },
  records: {
    measurement: {
      name: 'Measurement',
      deletion: { title: 'Delete this measurement', question: 'Delete this measurement?' },
      fields: { date: 'Measured on', weightKg: 'Weight', heightCm: 'Height', headCm: 'Head' },
    },
  },
  faults: { nothingMeasured: 'Enter at least one of weight, height and head.' },
};
