import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../shared';

interface NoMatchesStateProps {
  text: string;
  onClear: () => void;
}

export function NoMatchesState({text, onClear}: NoMatchesStateProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="text-search"
      title={t('savedPlaces.noMatches.title')}
      message={t('savedPlaces.noMatches.message', {text})}
      action={{
        label: t('common.clear'),
        variant: 'secondary',
        onPress: onClear,
      }}>
      <Button
        label={t('savedPlaces.noMatches.searchEverywhere')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Search', {text})}
      />
    </EmptyState>
  );
}
