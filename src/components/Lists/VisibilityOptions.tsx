import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {zListVisibility} from '../../types/api/zod.gen';
import type {ListVisibility} from '../../types/lists';
import {IconTile, SectionLabel, type IconName} from '../shared';
import {ChoiceRow} from './ChoiceRow';

export const VISIBILITY_ICONS: Record<ListVisibility, IconName> = {
  private: 'lock-outline',
  friends: 'account-multiple-outline',
  link: 'link-variant',
};

interface VisibilityOptionsProps {
  value: ListVisibility;
  onChange: (visibility: ListVisibility) => void;
}

export function VisibilityOptions({value, onChange}: VisibilityOptionsProps) {
  const {t} = useTranslation();

  return (
    <View role="radiogroup">
      <SectionLabel label={t('lists.form.visibility')} />
      {zListVisibility.options.map(visibility => (
        <ChoiceRow
          key={visibility}
          role="radio"
          title={t(`lists.visibility.${visibility}.label`)}
          subtitle={t(`lists.visibility.${visibility}.description`)}
          leading={
            <IconTile
              icon={VISIBILITY_ICONS[visibility]}
              tone={visibility === value ? 'primary' : 'neutral'}
            />
          }
          isChecked={visibility === value}
          onPress={() => onChange(visibility)}
        />
      ))}
    </View>
  );
}
