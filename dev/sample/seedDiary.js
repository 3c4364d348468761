import { plusDays, plusMonths } from '@hibinoki/domain';
import { drawPicture } from './drawPicture.js';

// Oldest first. The baby is 90 days old.
const ENTRIES = [
  {
    monthsAgo: 12,
    by: 'father',
    about: 'brother',
    scenes: ['snow'],
    text: 'そうたが粘土で雪だるまを作りました。「パパ」と名前をつけて、ずっと話しかけています。',
    comments: { mother: 'たしかに、ちょっと似てる。' },
  },
  {
    monthsAgo: 7,
    by: 'mother',
    about: 'brother',
    scenes: ['blossom', 'rainbow'],
    text: '「あかちゃんに みせるの」と、絵を2枚かいてくれました。お兄ちゃんになる準備は万端です。',
  },
  {
    daysAgo: 90,
    by: 'father',
    scenes: ['night'],
    text: '朝5時12分、3,040gの女の子が生まれました。\nママ、本当におつかれさま。はな、ようこそ。',
    comments: { grandmother: 'おめでとう！ ふたりとも元気で何よりです。早く抱っこしたいわ。' },
  },
  {
    daysAgo: 58,
    by: 'mother',
    scenes: ['autumn', 'smile', 'park', 'balloons', 'sunset'],
    text: 'みんなでお宮参りへ。ご祈祷のあいだはぐっすりで、太鼓の音にも起きませんでした。',
    comments: { grandmother: 'いいお天気でよかったね。', father: '大物になりそう。' },
  },
  {
    daysAgo: 24,
    by: 'mother',
    about: 'brother',
    scenes: ['balloons', 'rainbow', 'park', 'blossom'],
    text: '保育園の発表会。家ではあんなに練習していたのに、本番はずっとこちらに手を振っていました。',
  },
  {
    daysAgo: 15,
    by: 'grandmother',
    about: 'brother',
    scenes: ['autumn'],
    // Too small for a photobook.
    width: 800,
    text: 'お友だちが送ってくれた、そうたとどんぐりを拾った公園の写真です。',
  },
  {
    daysAgo: 9,
    by: 'mother',
    text: 'はじめて5時間続けて寝てくれました。心配で、こちらが何度も起きてしまいました。',
    comments: { father: '今夜はぼくが見るから、ゆっくり寝てね。' },
  },
  {
    daysAgo: 2,
    by: 'father',
    scenes: ['bath', 'night'],
    text: 'おふろ担当3日目。やっと泣かずに入れました。あがったらすぐに夢の中。',
    comments: { mother: 'すっかり上手になったね。' },
  },
  {
    by: 'grandmother',
    scenes: ['smile', 'park', 'sunset'],
    text: 'はじめて声を出して笑いました。公園の帰り道、ずっとごきげんでした。',
    comments: {
      father: 'えっ、聞きたかった！ 今日は早く帰ります。',
      mother: 'お散歩ありがとうございました。おかげで少し眠れました。',
      grandmother: '「いないいないばあ」がお気に入りみたいよ。',
    },
  },
];

export async function seedDiary(sample) {
  for (const { by, about = 'baby', text, scenes = [], width, comments = {}, ...when } of ENTRIES) {
    const upload = async (scene) =>
      sample[by].addPhoto(sample.family, await drawPicture(scene, { width }));
    const entry = await sample[by].create('/entries', {
      childId: sample[about].id,
      date: plusDays(plusMonths(sample.today, -(when.monthsAgo ?? 0)), -(when.daysAgo ?? 0)),
      text,
      photoKeys: await Promise.all(scenes.map(upload)),
    });
    for (const [relation, words] of Object.entries(comments)) {
      await sample[relation].create('/comments', { entryId: entry.id, text: words });
    }
  }
}
