import { createStore } from 'zustand/vanilla';

/** The question and the passing notice now on screen, if any. */
export function createPromptStore() {
  const store = createStore(() => ({ question: null, notice: null }));
  return {
    store,
    notify: (notice) => store.setState({ notice }),

    /** Asks `{ title, message, action, isDestructive }` and resolves to whether they agreed. */
    confirm: (wording) =>
      new Promise((resolve) => {
        const answer = (agreed) => {
          store.setState({ question: null });
          resolve(agreed);
        };
        store.getState().question?.answer(false);
        store.setState({ question: { ...wording, answer } });
      }),
  };
}
