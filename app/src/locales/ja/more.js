export default {
  more: {
    photobook: 'フォトブック',
    photobookHint: '日記の写真を1冊の本に',
    anotherFamily: 'ほかの家族',
    createFamily: '新しい家族を作る',
    appearance: 'テーマ',
    appearances: { system: '自動', light: 'ライト', dark: 'ダーク' },
    support: {
      title: 'お問い合わせ',
      topic: 'お問い合わせの種類',
      topics: { question: 'ご質問', request: 'ご要望', problem: '不具合' },
      message: '内容',
      reply:
        'お返事は {{email}} にお送りします。アカウントの番号、言語、アプリのバージョンを一緒に送信します。家族の記録は送信しません。',
      send: '送信する',
      sent: 'お問い合わせを送信しました。ありがとうございます。',
    },
    about: {
      title: 'ひびのきについて',
      version: 'バージョン {{appVersion}}',
      privacy: 'ご家族の情報について',
      server: {
        title: 'お預かりするもの',
        detail:
          '呼び名、メールアドレス、元に戻せない形にしたパスワード、端末ごとの通知の宛先、家族の記録と写真です。写真の位置情報は保存しません。',
      },
      readers: {
        title: '見られる人',
        detail:
          '家族のメンバーは、すべての記録を見られます。共有リンクを持つ人は、その日記だけを{{days}}日間見られます。印刷会社には、フォトブックに選んだ写真だけを渡します。サーバーの運営者は、保存された内容にアクセスできます。',
      },
      phone: {
        title: 'この端末に残るもの',
        detail:
          '電波がなくても使えるよう、記録とカード画像のコピーを保存します。ログアウトすると消えます。iPhoneのバックアップには含まれることがあります。',
      },
      crashes: {
        title: '不具合の報告',
        detail:
          'GoogleのFirebase Crashlyticsに、不具合の起きた箇所、端末の種類、アカウントの番号を送ります。名前、記録、写真は送りません。',
      },
      erasing: {
        title: '削除したとき',
        detail:
          '削除した記録はすぐに、その写真は約3か月後に消去します。家族を削除すると、記録も写真もすぐに消去します。',
      },
      sources: '出典',
      font: {
        title: 'フォント',
        detail: 'M PLUS Rounded 1c © The M+ FONTS Project Authors（SIL Open Font License 1.1）',
      },
    },
    signOut: 'ログアウト',
    signOutQuestion: 'ログアウトしますか？',
    signOutMessage:
      'この端末から記録と下書きが消えます。保存済みの記録は、もう一度ログインすると見られます。',
    signOutUnsent: '未送信の記録が{{count}}件あります。今ログアウトすると、その記録は失われます。',
  },
  errors: { messageNotSent: '送信できませんでした。少し待ってからお試しください。' },
};
