import { translateError } from '../../i18n';
import type { Failure } from '../../store';
import { FieldError } from '../common';

interface FormErrorProps {
  failure: Failure | undefined;
  /** The fields that show their own issues. */
  fieldNames: string[];
}

export function FormError({ failure, fieldNames }: FormErrorProps) {
  if (!failure || fieldNames.some(name => failure.fieldIssues?.[name])) return null;
  // The app, not the member, supplies every other field, such as the SSO redirect.
  const code = failure.code === 'invalid' ? 'unauthenticated' : failure.code;
  return <FieldError message={translateError(code)} />;
}
