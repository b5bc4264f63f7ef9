import { create } from 'zustand';
import text from '../i18n';

export const useQuestion = create(() => ({ question: null }));

/** Asks `{ title, message, yes, no?, danger? }` and resolves to whether the answer was yes. */
export function ask(question) {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed) {
      useQuestion.setState({ question: null });
      resolve(agreed);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export const askToDiscard = () => ask({ ...text.common.discard, danger: true });
