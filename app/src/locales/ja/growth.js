export default {
  growth: {
    title: '成長',
    add: '計測を追加',
    addFirst: '最初の計測を記録する',
    empty: 'まだ計測の記録がありません',
    emptyHint:
      '体重や身長を記録すると、グラフになります。母子手帳の出産の記録や健診の値も、ここに表示されます。',
    beforeBirth: 'グラフは生まれた日から',
    beforeBirthHint: '赤ちゃんが生まれたら、体重・身長・頭囲をここで見られます。',
    notMeasured: 'まだ記録がありません',
    headOf: '頭囲{{figure}}',
    chart: '{{measure}}のグラフ。最新：{{latest}}',
    ageIn: { months: '月齢（か月）', years: '年齢（歳）' },
    band: {
      f: '帯は、全国の女の子の94%が入る範囲（3〜97パーセンタイル）です。元気な子でも外れることがあります。',
      m: '帯は、全国の男の子の94%が入る範囲（3〜97パーセンタイル）です。元気な子でも外れることがあります。',
      none: 'お子さんの情報に性別を登録すると、全国の範囲も表示されます。',
    },
    credit: '出典：こども家庭庁「令和5年乳幼児身体発育調査」を加工して作成',
    weightHint: 'kgでもgでも入力できます（3.2、3200）',
    anyOne: 'どれか1つだけでも記録できます。',
  },
  records: {
    measurement: {
      name: '計測',
      deletion: { title: 'この計測を削除', question: 'この計測を削除しますか？' },
      fields: { date: '測った日', weightKg: '体重', heightCm: '身長', headCm: '頭囲' },
    },
  },
  faults: { nothingMeasured: '体重・身長・頭囲のどれかを入力してください。' },
};
