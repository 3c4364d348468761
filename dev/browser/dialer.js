/** In place of the dialer: a question, whose Cancel plays a device that cannot call. */
export const dialer = {
  open: async (link) =>
    confirm(`A phone would open its dialer with ${link}\nCancel to see a device that has none.`),
};
