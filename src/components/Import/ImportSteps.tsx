import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatform} from '../../context/PlatformProvider';
import {createStyles, radii, spacing} from '../../theme';
import {AppText, Button, Card, Chip, ChipBar, showToast} from '../shared';

const SOURCES = ['google', 'mapstr', 'spreadsheet', 'forkmark'] as const;
const STEPS = ['first', 'second', 'third'] as const;
const TAKEOUT_URL = 'https://takeout.google.com/';

/** How to get the file from each source. The server recognizes the format by itself. */
export function ImportSteps() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {links} = usePlatform();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('google');

  function openTakeout() {
    links
      .openUrl(TAKEOUT_URL)
      .catch(() => showToast({message: t('imports.start.takeoutFailed')}));
  }

  return (
    <>
      <ChipBar isInsideGutter>
        {SOURCES.map(option => (
          <Chip
            key={option}
            label={t(`imports.sources.${option}.name`)}
            isSelected={option === source}
            onPress={() => setSource(option)}
          />
        ))}
      </ChipBar>
      <Card style={styles.card}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.number}>
              <AppText
                variant="bodyStrong"
                color="primary"
                maxFontSizeMultiplier={1.4}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>
              {t(`imports.sources.${source}.${step}`)}
            </AppText>
          </View>
        ))}
        {source === 'google' && (
          <Button
            label={t('imports.start.openTakeout')}
            icon="open-in-new"
            variant="secondary"
            size="medium"
            onPress={openTakeout}
          />
        )}
      </Card>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {gap: spacing.gutter, padding: spacing.gutter},
  step: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  text: {flex: 1, paddingTop: spacing.xs},
}));
