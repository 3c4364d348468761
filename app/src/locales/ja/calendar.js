export default {
  tabs: { Calendar: 'カレンダー' },
  calendar: {
    dots: {
      diary: '日記',
      care: 'お世話',
      visit: '受診',
      vaccine: '予防接種',
      handbook: '母子手帳',
    },
    empty: 'この日の記録はありません。記録のある日には、日付の下に印がつきます。',
    appointment: '予防接種の予定',
    followUp: '再診の予定',
    doseGiven: '接種済み',
  },
};
