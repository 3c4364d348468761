export default {
  clinics: {
    title: 'Clinics',
    count_one: '{{count}} clinic',
    count_other: '{{count}} clinics',
    add: 'Add a clinic',
    addFirst: 'Add your clinic',
    edit: 'Edit the clinic',
    empty: 'No clinics yet',
    emptyHint:
      'Keep the hours and the number where the whole family can find them, even with no signal.',
    new: 'New clinic',
    newHint: 'It is added when you save. Its number and hours can follow later.',
    hoursExample: 'Mon–Fri 9:00–12:00, 15:00–18:00\nClosed on Sundays',
    addPhone: 'Add the phone number',
    addHours: 'Add the hours',
    tapToCall: 'Tap to call',
    dialYourself: 'Dial this number',
    noDialer: 'This device did not start the call. Copy the number, or dial it on a phone.',
    notDialable: 'A number with # has to be entered or pasted in your phone app.',
    copy: 'Copy',
    helpLines: {
      advice: {
        title: '{{phone}} Child health advice',
        detail: 'Nights and holidays in Japan. Hours differ by prefecture.',
      },
      ambulance: { title: '{{phone}} Ambulance', detail: 'In an emergency in Japan' },
    },
    editCards: 'Cards',
    cardsOf: '{{name}}’s cards',
    addCards: 'Add the insurance and subsidy certificates',
    cardAdvice:
      'Do not photograph a My Number card. The image is for reference only, so bring the original. It is kept on each family member’s phone.',
  },
  records: {
    clinic: {
      name: 'Clinic',
      fields: {
        name: 'Name of the clinic',
        phone: 'Phone',
        hoursText: 'Hours',
        insuranceCardKey: 'Insurance card',
      },
      deletion: {
        title: 'Delete this clinic',
        question: 'Delete this clinic?',
        message:
          'Its number, hours and insurance card image go for the whole family. Its visits and vaccinations stay.',
      },
    },
  },
  faults: {
    badPhone: 'Use only digits, +, - and spaces, as in 03-1234-5678.',
    unknownClinic: 'That clinic could not be found. Please choose again.',
  },
};
