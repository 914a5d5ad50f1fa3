import { Linking, Text } from 'react-native';
import { translateError } from '../../i18n';
import { showToast } from './showToast';

export interface TextLinkProps {
  url: string;
  className: string;
}

export function TextLink({ url, className }: TextLinkProps) {
  function openLink() {
    Linking.openURL(url).catch(() => showToast(translateError('not_found'), { tone: 'error' }));
  }

  return (
    <Text role="link" className={className} onPress={openLink}>
      {url}
    </Text>
  );
}
