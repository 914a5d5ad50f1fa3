import { useNavigation } from '@react-navigation/native';
import { useConfirmedDiscard } from '../drafts/useConfirmedDiscard';

/** The returned function asks first, then calls `discard` and leaves the screen. */
export function useDraftDiscard(discard: () => void): () => Promise<void> {
  const navigation = useNavigation();
  return useConfirmedDiscard(() => {
    navigation.goBack();
    discard();
  });
}
