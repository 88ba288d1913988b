import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useProAccess} from '../../hooks/useProAccess';
import {useTags} from '../../hooks/useTags';
import {ListRow} from '../shared';

/** Opens Tags from Profile. Locked only for a free user with no tags to look at. */
export function TagsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPro, requirePro} = useProAccess();
  const {tags} = useTags();
  const isLocked = !isPro && tags.length === 0;
  const openTags = () => navigation.navigate('Tags');

  return (
    <ListRow
      icon="tag-multiple-outline"
      title={t('tags.title')}
      value={tags.length > 0 ? String(tags.length) : undefined}
      isLocked={isLocked}
      onPress={isLocked ? () => requirePro('tags', openTags) : openTags}
    />
  );
}
