import type {ParseKeys} from 'i18next';
import {Trans} from 'react-i18next';
import type {TextProps} from 'react-native';
import {AppText} from '../shared';

interface EmphasizedTextProps extends Pick<
  TextProps,
  'numberOfLines' | 'style'
> {
  /** A translation in which `<strong>` marks the bold parts. */
  i18nKey: Extract<
    ParseKeys,
    `social.entry.${string}` | `notifications.message.${string}`
  >;
  values: Record<string, string | undefined>;
}

export function EmphasizedText({
  i18nKey,
  values,
  ...textProps
}: EmphasizedTextProps) {
  return (
    <AppText {...textProps}>
      <Trans
        i18nKey={i18nKey}
        values={values}
        components={{strong: <AppText variant="bodyStrong" />}}
        // Escaped for the parser and restored after it, so that a name cannot hold tags.
        tOptions={{interpolation: {escapeValue: true}}}
        shouldUnescape
      />
    </AppText>
  );
}
