export default {
  account: {
    profile: 'プロフィール',
    emailIsPrivate: 'ログインに使うアドレスです。家族には表示されません。',
    changePassword: 'パスワードの変更',
    currentPassword: '今のパスワード',
    newPassword: '新しいパスワード',
    othersSignOut:
      'この端末はそのまま使えます。ほかの端末では、新しいパスワードでのログインが必要です。',
    passwordChanged: 'パスワードを変更しました。',
    passwordToConfirm: 'ご本人の確認のために入力してください。',
    reset: {
      forgot: 'パスワードをお忘れの方',
      title: 'パスワードの再設定',
      how: '登録したメールアドレスに、{{digits}}けたのコードを送ります。',
      sent: 'このアドレスで登録されていれば、まもなくコードが届きます。{{minutes}}分間有効です。迷惑メールもご確認ください。',
      action: '保存してログイン',
    },
    deletion: {
      title: 'アカウントを削除',
      what: '呼び名、メールアドレス、パスワードを消去し、すべての家族から抜けます。あなたが共有したリンクも開けなくなります。',
      successor: 'あなたが管理者です。この家族をどうしますか？',
      handTo: '{{name}}に引き継ぐ',
      diary: 'あなたの日記・写真・コメント',
      diaryHint:
        '日記を消すと、そこについたコメントも消えます。お世話と健康の記録は家族に残ります。残る記録は「以前のメンバー」と表示されます。',
      keepDiary: '家族に残す',
      eraseDiary: '一緒に消す',
      unsent: '未送信の記録が{{count}}件あります。その記録は失われます。',
      question: 'アカウントを削除しますか？',
      final: 'すぐに削除され、元には戻せません。',
      done: 'アカウントを削除しました。ご利用ありがとうございました。',
    },
  },
  errors: { tooManyToday: '1日に送れる回数を超えました。明日もう一度お試しください。' },
  faults: {
    wrongPassword: 'パスワードが違います。お忘れの場合は、ログアウトすると再設定できます。',
  },
};
