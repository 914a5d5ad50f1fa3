import { countCharacters } from '@upwell/contract';
import { AppText } from './AppText';

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps) {
  const length = countCharacters(text);
  return (
    <AppText variant="caption" color={length > limit ? 'danger' : 'muted'} className="ml-auto">
      {`${length} / ${limit}`}
    </AppText>
  );
}
