import {Banner} from '../shared';

/** What the server could not import as it was. */
export function ImportNotices({notices}: {notices: string[]}) {
  return (
    notices.length > 0 && (
      <Banner
        isRounded
        tone="neutral"
        icon="information-outline"
        message={notices.join('\n')}
      />
    )
  );
}
