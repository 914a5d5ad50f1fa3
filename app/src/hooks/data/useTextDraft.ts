import type { ErrorCode } from '@upwell/contract';
import { useAppDispatch, useAppSelector } from '../../store';
import {
  termsAccepted,
  textDraftChanged,
  textDraftDiscarded,
  type TextDraftKey,
} from '../../store/drafts/textDraftsSlice';

export interface TextDraftControls {
  text: string;
  /** Why the server refused this text, when it came back from the queue. */
  rejection: ErrorCode | undefined;
  setText(text: string): void;
  discard(): void;
}

function useTextDraft(
  key: TextDraftKey,
  initialText = '',
  termsVersion?: number,
): TextDraftControls {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.textDrafts[key]);
  return {
    text: draft?.text ?? initialText,
    rejection: draft?.rejection,
    setText: text =>
      dispatch(
        text === initialText
          ? textDraftDiscarded(key)
          : textDraftChanged({ key, text, termsVersion }),
      ),
    discard: () => dispatch(textDraftDiscarded(key)),
  };
}

export interface AnswerDraftControls extends TextDraftControls {
  /** Anonymity or audience changed since the draft began. It is refused until `acceptTerms`. */
  hasTermsChanged: boolean;
  acceptTerms(): void;
}

/** The stored draft of a new answer. `postAnswerDraft` validates and queues it. */
export function useAnswerDraft(questionId: string): AnswerDraftControls {
  const dispatch = useAppDispatch();
  const key = `answer:${questionId}` as const;
  const termsVersion = useAppSelector(state => state.cache.questions[questionId]?.termsVersion);
  const hasTermsChanged = useAppSelector(state => {
    const draftVersion = state.textDrafts[key]?.termsVersion;
    return (
      draftVersion !== undefined && termsVersion !== undefined && draftVersion !== termsVersion
    );
  });
  return {
    ...useTextDraft(key, '', termsVersion),
    hasTermsChanged,
    acceptTerms() {
      if (termsVersion !== undefined) dispatch(termsAccepted({ key, termsVersion }));
    },
  };
}

/** The stored draft of a new comment. `postCommentDraft` validates and queues it. */
export function useCommentDraft(answerId: string): TextDraftControls {
  return useTextDraft(`comment:${answerId}`);
}

/** The stored draft of an edit to an answer or comment. Call `discard` once it is saved. */
export function useEditDraft(item: { id: string; text: string }): TextDraftControls {
  return useTextDraft(`edit:${item.id}`, item.text);
}
