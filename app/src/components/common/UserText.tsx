import { AppText, type AppTextProps } from './AppText';
import { TextLink } from './TextLink';
import { getTextDirection, splitLinks } from './userTextParsing';

const DIRECTION_STYLES = {
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
} as const;

interface UserTextProps extends AppTextProps {
  children: string;
  /** Makes http and https URLs tappable. Not for text inside another control. */
  hasLinks?: boolean;
}

function renderLinks(text: string) {
  return splitLinks(text).map((segment, index) =>
    segment.isLink ? (
      <TextLink key={index} url={segment.text} className="text-primary underline" />
    ) : (
      segment.text
    ),
  );
}

/** Text that a member wrote, shown as typed and aligned to its own direction. */
export function UserText({ children, hasLinks, className = '', style, ...props }: UserTextProps) {
  return (
    <AppText
      {...props}
      className={`min-w-0 max-w-full ${className}`}
      style={[DIRECTION_STYLES[getTextDirection(children)], style]}
    >
      {hasLinks ? renderLinks(children) : children}
    </AppText>
  );
}
