export default {
  reminders: {
    title: 'お知らせ',
    offer: 'この端末でお知らせを受け取る',
    offerHint: '予防接種の受け忘れを防げます',
    why: '通知を許可すると、家族のだれが入れた予定でも、予防接種の前にお知らせします。',
    allow: '許可する',
    denied: 'ひびのきの通知がオフのため、この端末にはお知らせが届きません。',
    mailToo: 'メールで受信',
    onThisPhone: 'この端末への通知（朝9:00）',
    byMail: 'メール',
    mail: '予防接種の前日',
    mailHint: '家族が予定を入れたあと、アプリを開いていなくても届きます。',
    sources: {
      appointments: { title: '予防接種の予定', detail: '予定日の3日前と前日' },
      booking: {
        title: '予約の時期',
        detail: '予定のない定期接種が近づいたときと、無料の期間が終わる前',
      },
      handbook: { title: '母子手帳', detail: '記録する月齢・年齢になったときに1回' },
    },
    kinds: {
      appointmentSoon: {
        title: 'もうすぐ{{name}}さんの予防接種です',
        body: '予定は{{when}}です。',
      },
      appointmentEve: {
        title: '{{name}}さんの予防接種の準備をしましょう',
        body: '予定は{{when}}です。母子手帳と、記入した予診票をお忘れなく。',
      },
      timeToBook: {
        title: '{{name}}さんの予防接種を予約しましょう',
        body: '{{subject}}は、{{when}}からが目安です。',
      },
      lastCall: {
        title: '{{name}}さんの予防接種の期限が近づいています',
        body: '{{subject}}は、{{when}}までに受けましょう。',
      },
      handbookStage: {
        title: '{{name}}さんの母子手帳が新しいページになりました',
        body: '「{{subject}}」のようすを、お時間のあるときに残しませんか。',
      },
    },
    confirm: {
      title: 'メールアドレスの確認',
      why: 'メールでのお知らせに必要です',
      how: 'お知らせがご本人だけに届くよう、次のアドレスに{{digits}}けたのコードを送ります。',
      send: 'コードを送る',
      sendAgain: '新しいコードを送る',
      sent: '送信しました。{{minutes}}分間有効です。届かないときは、迷惑メールもご確認ください。',
      code: '確認コード',
      action: '確認する',
      done: 'メールアドレスを確認しました。',
    },
  },
  errors: { codeNotSent: 'メールを送れませんでした。少し待ってからお試しください。' },
  faults: {
    badMailCode: 'メールに書かれた{{digits}}けたの数字を入力してください。',
    wrongMailCode:
      'コードが違うか、有効期限が切れています。最新のメールを確認するか、新しいコードを送ってください。',
  },
};
