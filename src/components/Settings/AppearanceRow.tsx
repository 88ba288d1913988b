import {useTranslation} from 'react-i18next';
import {useAppearance} from '../../context/AppThemeProvider';
import {ListRow, openActionMenu} from '../shared';

const OPTIONS = [
  {value: 'system', icon: 'cellphone'},
  {value: 'light', icon: 'white-balance-sunny'},
  {value: 'dark', icon: 'weather-night'},
] as const;

export function AppearanceRow() {
  const {t} = useTranslation();
  const {appearance, setAppearance} = useAppearance();

  function openOptions() {
    openActionMenu({
      title: t('settings.appearance.title'),
      actions: OPTIONS.map(({value, icon}) => ({
        label: t(`settings.appearance.${value}`),
        icon,
        isSelected: value === appearance,
        onPress: () => setAppearance(value),
      })),
    });
  }

  return (
    <ListRow
      title={t('settings.appearance.title')}
      icon="theme-light-dark"
      value={t(`settings.appearance.${appearance}`)}
      onPress={openOptions}
    />
  );
}
