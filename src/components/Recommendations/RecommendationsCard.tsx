import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, IconTile, ListRow} from '../shared';

/** The entry point on Social. */
export function RecommendationsCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="silverware-fork-knife" size={42} />}
        title={t('recommendations.title')}
        subtitle={t('recommendations.subtitle')}
        hasDivider={false}
        onPress={() => navigation.navigate('Recommendations')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: 0}});
