import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText, IconTile} from '../shared';

const BENEFITS = [
  {name: 'saves', icon: 'infinity'},
  {name: 'ratings', icon: 'tune'},
  {name: 'organization', icon: 'tag-multiple-outline'},
  {name: 'reminders', icon: 'bell-ring-outline'},
  {name: 'export', icon: 'tray-arrow-up'},
] as const;

export function BenefitList() {
  const {t} = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({name, icon}) => (
        <View key={name} role="listitem" style={styles.row}>
          <IconTile icon={icon} />
          <AppText style={styles.text}>{t(`pro.benefits.${name}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, fontWeight: '500'},
});
