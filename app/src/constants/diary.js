export const DIARY_LOOK = { icon: 'book-heart', tone: 'rose' };
