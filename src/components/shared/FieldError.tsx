import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

/** The validation error of an input other than a TextField. Screen readers announce it. */
export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);

  return (
    !!message && (
      <AppText
        role="alert"
        aria-live="polite"
        variant="secondary"
        color="error">
        {message}
      </AppText>
    )
  );
}
