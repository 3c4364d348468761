export default {
  clinics: {
    title: '医療機関',
    count: '{{count}}件',
    add: '医療機関を追加',
    addFirst: 'かかりつけを登録する',
    edit: '医療機関を編集',
    empty: 'まだ登録がありません',
    emptyHint: '診療時間や電話番号を、家族のだれでも、電波がなくても確認できます。',
    new: '新しく追加',
    newHint: '保存すると追加されます。電話番号や診療時間は、あとから入力できます。',
    hoursExample: '月〜金 9:00〜12:00、15:00〜18:00\n日・祝は休診',
    addPhone: '電話番号を追加',
    addHours: '診療時間を追加',
    tapToCall: 'タップして電話をかける',
    dialYourself: 'この番号におかけください',
    noDialer: 'この端末からは発信されませんでした。番号をコピーするか、電話機でおかけください。',
    notDialable: '「#」のつく番号は、電話アプリで入力するか、貼り付けておかけください。',
    copy: 'コピー',
    helpLines: {
      advice: {
        title: '{{phone}} こども医療電話相談',
        detail: '夜間・休日の相談窓口です。受付時間は都道府県により異なります。',
      },
      ambulance: { title: '{{phone}} 救急車', detail: '緊急のとき' },
    },
    editCards: '保険証類',
    cardsOf: '{{name}}の保険証類',
    addCards: '資格確認書・医療証の写真を追加',
    cardAdvice:
      'マイナンバーカードは撮影しないでください。画像は確認用ですので、受診には原本をお持ちください。画像は家族それぞれの端末に保存されます。',
  },
  records: {
    clinic: {
      name: '医療機関',
      fields: {
        name: '医療機関の名前',
        phone: '電話番号',
        hoursText: '診療時間',
        insuranceCardKey: '保険証',
      },
      deletion: {
        title: 'この医療機関を削除',
        question: 'この医療機関を削除しますか？',
        message:
          '電話番号・診療時間・保険証の画像が、家族全員の記録から削除されます。受診と予防接種の記録は残ります。',
      },
    },
  },
  faults: {
    badPhone: '数字、+、-、スペースだけで入力してください（例：03-1234-5678）。',
    unknownClinic: 'この医療機関が見つかりません。選び直してください。',
  },
};
