import {useTags} from '../../hooks/useTags';
import {useTheme} from '../../theme';
import {tagColors} from '../../theme/tagColors';
import {Chip} from '../shared';

/** One static chip per tag, ordered by name, for use inside a ChipGroup. */
export function TagChips({tagIds}: {tagIds: string[]}) {
  const {scheme} = useTheme();
  const {tags} = useTags();

  return tags
    .filter(tag => tagIds.includes(tag.id))
    .map(tag => (
      <Chip
        key={tag.id}
        label={tag.name}
        icon="tag"
        iconColorValue={tagColors[tag.color][scheme]}
      />
    ));
}
