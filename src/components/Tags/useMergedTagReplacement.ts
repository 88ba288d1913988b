import {useEffectEvent, useLayoutEffect, useRef} from 'react';
import type {Tag} from '../../types/filters';
import {foldTagName} from '../../utils/tags';

/**
 * The server merges a new tag into an existing one of the same name, and the new tag then
 * leaves `tags`. This replaces its id in `tagIds` with the id of the tag that remains.
 */
export function useMergedTagReplacement(
  tags: readonly Tag[],
  tagIds: readonly string[],
  onChange: (tagIds: string[]) => void,
): void {
  const knownNamesRef = useRef(new Map<string, string>());
  const replaceTagIds = useEffectEvent(onChange);

  useLayoutEffect(() => {
    const knownNames = knownNamesRef.current;
    tags.forEach(({id, name}) => knownNames.set(id, foldTagName(name)));

    function resolveTagId(tagId: string): string {
      const sameNameIds = tags
        .map(({id}) => id)
        .filter(id => knownNames.get(id) === knownNames.get(tagId));
      return sameNameIds.includes(tagId) ? tagId : (sameNameIds[0] ?? tagId);
    }

    const resolvedIds = tagIds.map(resolveTagId);
    if (resolvedIds.some((id, index) => id !== tagIds[index])) {
      replaceTagIds([...new Set(resolvedIds)]);
    }
  }, [tags, tagIds]);
}
