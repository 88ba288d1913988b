import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLists} from '../../hooks/useLists';
import type {Place} from '../../types/models';
import {containsPlace, toListPreview} from '../../utils/lists';
import {
  AppText,
  Button,
  openSheet,
  QueryContent,
  Sheet,
  showSaveFailure,
} from '../shared';
import {ChoiceRow} from './ChoiceRow';
import {ListCover} from './ListCover';
import {openListForm} from './ListForm';
import {useItemToggle} from './useItemToggle';

export function AddToListButton({place}: {place: Place}) {
  const {t} = useTranslation();
  return (
    <Button
      label={t('lists.add.title')}
      variant="secondary"
      size="medium"
      onPress={() => openSheet(<AddToListSheet place={place} />)}
    />
  );
}

function AddToListSheet({place}: {place: Place}) {
  const {t} = useTranslation();
  const {lists, isLoading, error, refresh} = useLists();
  const toggleItem = useItemToggle();
  const data = isLoading || error ? undefined : lists;

  return (
    <Sheet
      title={t('lists.add.title')}
      subtitle={place.name}
      footer={
        <Button
          label={t('lists.new')}
          icon="plus"
          variant="tinted"
          onPress={() => openListForm({places: [place]})}
        />
      }>
      <QueryContent query={{data, error, refetch: refresh}}>
        {() => (
          <View>
            {lists.map(list => (
              <ChoiceRow
                key={list.id}
                role="checkbox"
                title={list.name}
                subtitle={t('lists.placeCount', {count: list.items.length})}
                leading={
                  <ListCover
                    categories={toListPreview(list).categories}
                    size={48}
                  />
                }
                isChecked={containsPlace(list, place.id)}
                onPress={() => toggleItem(list, place).catch(showSaveFailure)}
              />
            ))}
            {lists.length === 0 && (
              <AppText color="textSecondary">{t('lists.add.noLists')}</AppText>
            )}
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}
