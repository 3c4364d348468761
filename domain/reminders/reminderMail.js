const MAILED_UNASKED = ['mother', 'father'];

/** A person's own choice stands. Until they make one, only parents get the reminder mail. */
export const wantsReminderMail = ({ reminderMail }, relation) =>
  reminderMail ?? MAILED_UNASKED.includes(relation);
