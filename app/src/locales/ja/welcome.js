export default {
  welcome: {
    tagline: '毎日の記録を、家族みんなで育てよう。',
    start: 'はじめる',
    signIn: 'ログイン',
    signUp: '登録する',
    newAccount: 'アカウントを作る',
    haveAccount: 'アカウントをお持ちの方',
    displayName: 'あなたの呼び名',
    displayNameHint: '記録と一緒に家族に表示されます。例：ママ、じいじ',
    email: 'メールアドレス',
    password: 'パスワード',
    passwordHint: '{{min}}文字以上',
    expired: 'もう一度ログインしてください。未送信の記録は残っていて、ログイン後に送信されます。',
    unreadable: 'この端末の記録を開けませんでした。記録は消えていません。',
  },
  errors: { wrongCredentials: 'メールアドレスかパスワードが違います。' },
  faults: { emailTaken: 'このメールアドレスは登録済みです。ログインしてください。' },
};
