import { View } from 'react-native';
import { useCommentDraft, useEditDraft } from '../../hooks/data';
import { UnpostedTextCard } from '../drafts/UnpostedTextCard';

interface UnpostedCommentsProps {
  answerId: string;
  editedCommentId: string | undefined;
}

/** The text that was typed or queued here before commenting became impossible. */
export function UnpostedComments({ answerId, editedCommentId = '' }: UnpostedCommentsProps) {
  const newDraft = useCommentDraft(answerId);
  const editDraft = useEditDraft({ id: editedCommentId, text: '' });

  if (!newDraft.text && !editDraft.text) return null;
  return (
    <View className="gap-3 pb-2 pt-1">
      {newDraft.text !== '' && (
        <UnpostedTextCard text={newDraft.text} onDiscard={newDraft.discard} />
      )}
      {editDraft.text !== '' && (
        <UnpostedTextCard text={editDraft.text} onDiscard={editDraft.discard} />
      )}
    </View>
  );
}
