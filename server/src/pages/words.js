export const WORDS = {
  ja: {
    appName: 'ひびのき',
    share: {
      title: (child) => `${child}の日記`,
      invitation: (sharer, child) => `${sharer}から、${child}の日記が届きました`,
      howToRead:
        '下のリンクから読めます。アプリや登録はいりません。写真はパソコンで開くと大きく見られます。',
      validity: (date) => `このリンクは${date}まで開けます。`,
      keepPrivate: 'リンクを知っている人は誰でも読めますので、転送はお控えください。',
      byline: (author) => `書いた人：${author}`,
      formerMember: '以前のメンバー',
      photo: (number) => `写真${number}枚目`,
      awaitsPhotos: 'まだ届いていない写真があります。しばらくしてから、もう一度開いてください。',
      comments: '家族のコメント',
    },
    join: {
      title: '家族の記録に招待されています',
      lead: 'ひびのきは、子どもの毎日を家族みんなで記録するアプリです。',
      open: 'アプリで開く',
      otherwise:
        '開かないときは、スマートフォンにひびのきを入れて「招待コードで参加」を選び、このコードを入力してください。',
      validity: 'コードの有効期間は7日間です。',
    },
    unavailable: {
      title: 'このページは表示できなくなりました',
      hint: '期限が過ぎたか、共有が終了しています。送ってくれた方に、新しいリンクをお願いしてください。',
    },
  },
  en: {
    appName: 'Hibinoki',
    share: {
      title: (child) => `${child}’s diary`,
      invitation: (sharer, child) => `${sharer} has sent you a page from ${child}’s diary`,
      howToRead:
        'Open this link to read it. You need no app or account, and the photos look best on a computer.',
      validity: (date) => `This link works until ${date}.`,
      keepPrivate: 'Anyone who has it can read the page, so please do not pass it on.',
      byline: (author) => `Written by ${author}`,
      formerMember: 'Former member',
      photo: (number) => `Photo ${number}`,
      awaitsPhotos: 'Some photos are still on their way. Please look again later.',
      comments: 'Comments from the family',
    },
    join: {
      title: 'You are invited to a family’s record',
      lead: 'Hibinoki is an app in which a family keeps one record of a child’s days.',
      open: 'Open in the app',
      otherwise:
        'If nothing opens, install Hibinoki on your phone, choose “Join with invite code” and enter this.',
      validity: 'A code works for 7 days.',
    },
    unavailable: {
      title: 'This page is no longer available',
      hint: 'The link has expired or was ended. Please ask the person who sent it for a new one.',
    },
  },
};

const DATE_STYLE = { year: 'numeric', month: 'long', day: 'numeric', timeZone: 'UTC' };
const DATE_FORMATS = {
  ja: new Intl.DateTimeFormat('ja-JP', { ...DATE_STYLE, weekday: 'short' }),
  en: new Intl.DateTimeFormat('en-GB', { ...DATE_STYLE, weekday: 'long' }),
};

export const dateInWords = (date, locale) => DATE_FORMATS[locale].format(new Date(date));
