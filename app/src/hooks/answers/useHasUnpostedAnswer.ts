import { useAppSelector } from '../../store';

/** Whether the question's answer draft was refused by the server, or can no longer be posted. */
export function useHasUnpostedAnswer(questionId: string, isOpen: boolean): boolean {
  return useAppSelector(state => {
    const draft = state.textDrafts[`answer:${questionId}`];
    return (
      draft !== undefined && draft.text.trim() !== '' && (draft.rejection !== undefined || !isOpen)
    );
  });
}
