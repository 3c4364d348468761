import { joinInput } from './invite.js';

/** An invite with the `url` of its page, on the server at `publicUrl`. */
export const withInviteLink = (invite, publicUrl) => ({
  ...invite,
  url: `${publicUrl}/join/${invite.code}`,
});

export const appLinkFor = (code) => `hibinoki://join/${code}`;

/** The code in either kind of link, or in a whole message that holds one. Otherwise undefined. */
export const inviteCodeIn = (text) =>
  joinInput.shape.code.safeParse(text?.match(/\/join\/(\w+)/)?.[1]).data;
