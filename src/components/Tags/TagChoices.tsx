import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTags} from '../../hooks/useTags';
import {useTheme} from '../../theme';
import {tagColors} from '../../theme/tagColors';
import {ChoiceChips, type Choice} from '../Filters/ChoiceChips';
import {useMergedTagReplacement} from './useMergedTagReplacement';

interface TagChoicesProps {
  value: string[];
  onChange: (tagIds: string[]) => void;
  /** Further chips, after the tags. */
  children?: ReactNode;
}

/** A multiple choice of the user's tags. A deleted tag in `value` stays until it is deselected. */
export function TagChoices(props: TagChoicesProps) {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  const {tags} = useTags();
  useMergedTagReplacement(tags, props.value, props.onChange);

  function getChoice(tagId: string): Choice {
    const tag = tags.find(({id}) => id === tagId);
    return tag
      ? {
          label: tag.name,
          icon: 'tag',
          iconColorValue: tagColors[tag.color][scheme],
        }
      : {label: t('tags.deleted')};
  }

  return (
    <ChoiceChips
      options={tags.map(tag => tag.id)}
      getChoice={getChoice}
      {...props}
    />
  );
}
