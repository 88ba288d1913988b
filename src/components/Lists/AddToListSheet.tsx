import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLists} from '../../hooks/useLists';
import type {Place} from '../../types/models';
import {containsPlace, toListPreview} from '../../utils/lists';
import {foldText} from '../../utils/textFilter';
import {
  AppText,
  Button,
  openSheet,
  QueryContent,
  SearchField,
  Sheet,
  showSaveFailure,
} from '../shared';
import {
  ChoiceRow,
  MAX_CHOICE_COUNT,
  MIN_FILTERED_CHOICE_COUNT,
} from './ChoiceRow';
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
  const [text, setText] = useState('');
  const data = isLoading || error ? undefined : lists;
  const foldedText = foldText(text.trim());
  const matches = lists
    .filter(({name}) => foldText(name).includes(foldedText))
    .slice(0, MAX_CHOICE_COUNT);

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
      {lists.length >= MIN_FILTERED_CHOICE_COUNT && (
        <SearchField
          placeholder={t('lists.add.filter')}
          value={text}
          onChangeText={setText}
        />
      )}
      <QueryContent query={{data, error, refetch: refresh}}>
        {() => (
          <View>
            {matches.map(list => (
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
            {matches.length === 0 && (
              <AppText color="textSecondary">
                {lists.length === 0
                  ? t('lists.add.noLists')
                  : t('lists.add.noMatch')}
              </AppText>
            )}
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}
