import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useUserPosition} from '../../hooks/useUserPosition';
import {EmptyState, Screen, SearchField, StackHeader} from '../shared';
import {SearchResults} from './SearchResults';

const MAX_SEARCH_LENGTH = 200;

export function SearchScreen({
  route,
}: StaticScreenProps<{text: string} | undefined>) {
  const {t} = useTranslation();
  const [text, setText] = useState(route.params?.text ?? '');
  const {position} = useUserPosition({prompt: true});
  const searchText = text.trim();

  return (
    <Screen>
      <StackHeader hasDivider={false}>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </StackHeader>
      {searchText === '' ? (
        <EmptyState
          icon="magnify"
          title={t('search.promptTitle')}
          message={t('search.promptMessage')}
        />
      ) : (
        <SearchResults text={searchText} position={position} />
      )}
    </Screen>
  );
}
