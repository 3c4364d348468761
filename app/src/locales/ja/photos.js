export default {
  photos: {
    name: '写真',
    count: '写真 {{count}}枚',
    counter: '{{length}} / {{max}}枚',
    numbered: '写真 {{number}} / {{total}}',
    sources: { library: '写真を選ぶ', camera: 'カメラ' },
    remove: '{{number}}枚目を外す',
    moveEarlier: '{{number}}枚目を前へ',
    moveLater: '{{number}}枚目を後ろへ',
    previous: '前の写真',
    next: '次の写真',
    share: '保存・共有',
    preparing: '写真を準備しています',
    sending: '写真を送信しています',
    failed: '送信失敗',
    onItsWay: '到着待ち',
    notLoaded: '読み込めません',
    trouble: {
      denied:
        'カメラの使用が許可されていません。「設定」で許可するか、撮影済みの写真を選んでください。',
      tooMany: '写真は{{max}}枚までです。入りきらない写真は追加していません。',
      unreadable: '読み込めない写真があったため、追加していません。別の写真をお試しください。',
      failed: '写真を追加できませんでした。端末の空き容量を確認して、もう一度お試しください。',
    },
  },
  errors: { unsupportedType: '写真として読み込めませんでした。もう一度追加してください。' },
  faults: { wrongPhoto: 'ここでは使えない写真があります。その写真を外してください。' },
};
