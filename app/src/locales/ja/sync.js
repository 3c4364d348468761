export default {
  sync: {
    title: '未送信の記録',
    status: {
      unsent: '未送信 {{count}}件',
      refused: '送信失敗 {{count}}件',
      offline: 'オフライン',
      catchingUp: '同期中',
    },
    ops: { create: '{{record}}の追加', update: '{{record}}の編集', delete: '{{record}}の削除' },
    waiting: '送信待ち',
    waitingHint: 'この端末に保存されています。インターネットにつながると、自動で送信されます。',
    sendNow: '今すぐ送信',
    refused: '送信できませんでした',
    discardQuestion: 'この記録を破棄しますか？',
    discardMessage: '家族には届いていません。この端末からも消えます。',
    allSent: 'すべて送信済みです',
    allSentHint: '記録したことは、家族みんなが見られます。',
    offlineHint: '電波がなくても記録できます。つながったときに自動で送信されます。',
  },
};
