import { dateIn } from '@hibinoki/domain';
import { WORDS, dateInWords } from '../pages/words.js';

/** What `readSharedEntry` gave, as the page and the mail say it, in the sharer's language. */
export function wordSharedEntry(shared, publicUrl) {
  const { token, locale, share, family, child, entry, photos, comments, members } = shared;
  const words = WORDS[locale].share;
  const url = `${publicUrl}/s/${token}`;
  const dayOf = (instant) => dateInWords(dateIn(instant, family.timeZone), locale);
  const authorOf = ({ authorId }) =>
    members.find(({ userId }) => userId === authorId)?.displayName ?? words.formerMember;

  return {
    locale,
    url,
    title: words.title(child.name),
    invitation: words.invitation(authorOf(share), child.name),
    validity: words.validity(dayOf(share.expiresAt)),
    date: dateInWords(entry.date, locale),
    byline: words.byline(authorOf(entry)),
    text: entry.text,
    photos: photos.map(({ id, width, height }, at) => ({
      path: `${new URL(url).pathname}/media/${id}`,
      label: words.photo(at + 1),
      width,
      height,
    })),
    awaitsPhotos: photos.length < entry.photoKeys.length,
    comments: comments.map((comment) => ({
      author: authorOf(comment),
      date: dayOf(comment.createdAt),
      text: comment.text,
    })),
  };
}
