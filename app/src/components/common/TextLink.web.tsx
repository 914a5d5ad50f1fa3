import type { TextLinkProps } from './TextLink';

export function TextLink({ url, className }: TextLinkProps) {
  return (
    <a
      href={url}
      target="_blank"
      rel="noopener noreferrer"
      className={className}
      onClick={event => event.stopPropagation()}
    >
      {url}
    </a>
  );
}
