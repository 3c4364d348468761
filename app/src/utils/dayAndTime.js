/** A date that is already in words, followed by a time of day if there is one. */
export const dayAndTime = (day, time, format) => (time ? `${day} ${format.clock(time)}` : day);
