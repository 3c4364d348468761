export default {
  tabs: { Health: '健康' },
  health: {
    noneYet: 'まだありません',
    notRecorded: '記録なし',
    overdue: '予定日すぎ',
    tomorrow: 'あした',
    inDays: 'あと{{count}}日',
    showAll: '{{total}}件すべて表示',
    orMore: '{{fever}}以上',
    chartSpoken: '体温のグラフ。検温{{readings}}回、お薬{{medicines}}回。',
    readings: {
      earlierFever: 'この期間の前から{{fever}}以上',
      firstFever: '{{fever}}以上の最初の記録',
      highest: '最高',
      latest: '最新',
    },
  },
  time: { patterns: { feverDay: 'M/d(E)', feverDayShort: 'd日' } },
};
