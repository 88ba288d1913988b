import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shadows, spacing, useIsLargeText} from '../../theme';
import type {Place} from '../../types/models';
import {Button, IconButton, openSheet, useToastClearance} from '../shared';
import {AreaResultsSheet} from './AreaResultsSheet';

export const MAX_AREA_RESULT_COUNT = 30;

// Keeps Mapbox's logo and attribution button visible.
const ORNAMENT_HEIGHT = 36;

interface MapControlsProps {
  results: Place[] | undefined;
  /** True if `results` belong to the area that the map shows now. */
  isAreaSearched: boolean;
  isSearching: boolean;
  onSearchArea(): void;
  onClearResults(): void;
  onRecenter(): void;
}

export function MapControls({
  results = [],
  isAreaSearched,
  isSearching,
  onSearchArea,
  onClearResults,
  onRecenter,
}: MapControlsProps) {
  const {t} = useTranslation();
  const handleLayout = useToastClearance(ORNAMENT_HEIGHT);
  const isLargeText = useIsLargeText();
  const count = results.length;
  const title =
    count === MAX_AREA_RESULT_COUNT
      ? t('map.nearestPlaces', {count})
      : t('map.placesHere', {count});

  return (
    <View
      pointerEvents="box-none"
      onLayout={handleLayout}
      style={styles.controls}>
      <View pointerEvents="box-none" style={styles.side}>
        {count > 0 && (
          <IconButton
            icon="close"
            label={t('map.clearResults')}
            style={styles.raised}
            onPress={onClearResults}
          />
        )}
      </View>
      {isAreaSearched && count > 0 ? (
        <Button
          label={title}
          icon={isLargeText ? undefined : 'format-list-bulleted'}
          variant="inverse"
          size="medium"
          style={styles.mainButton}
          onPress={() =>
            openSheet(<AreaResultsSheet title={title} places={results} />)
          }
        />
      ) : (
        <Button
          label={t('map.searchArea')}
          icon={isLargeText ? undefined : 'refresh'}
          size="medium"
          isLoading={isSearching}
          style={styles.mainButton}
          onPress={onSearchArea}
        />
      )}
      <IconButton
        icon="crosshairs-gps"
        label={t('map.recenter')}
        style={styles.raised}
        onPress={onRecenter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: ORNAMENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  side: {width: 40},
  mainButton: {flexShrink: 1, boxShadow: shadows.floating},
  raised: {boxShadow: shadows.raised},
});
