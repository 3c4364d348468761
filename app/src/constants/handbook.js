export const HANDBOOK_LOOK = { icon: 'book-open-variant', tone: 'green' };
export const GROWTH_LOOK = { icon: 'human-male-height', tone: 'amber' };
export const TEETH_LOOK = { icon: 'tooth', tone: 'violet' };
