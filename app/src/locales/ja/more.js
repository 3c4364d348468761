export default {
  more: {
    signOut: 'ログアウト',
    signOutQuestion: 'ログアウトしますか？',
    signOutMessage: 'この端末からは記録が消えます。もう一度ログインすると、また見られます。',
    signOutUnsent: '未送信の記録が{{count}}件あります。今ログアウトすると、その記録は失われます。',
  },
};
