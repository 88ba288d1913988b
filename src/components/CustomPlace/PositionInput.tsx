import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUserPosition} from '../../hooks/useUserPosition';
import type {Position} from '../../platform';
import {createStyles, radii} from '../../theme';
import type {Category} from '../../types/models';
import {MiniMap} from '../Map/MiniMap';
import {AppText, Chip, ChipGroup, openSheet, Section} from '../shared';
import {PositionPickerSheet} from './PositionPickerSheet';

interface PositionInputProps {
  value: Position | null;
  onChange(position: Position | null): void;
  category: Category;
  mapCenter?: Position | null;
}

export function PositionInput({
  value,
  onChange,
  category,
  mapCenter,
}: PositionInputProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isLocating, setIsLocating] = useState(false);
  const {position: userPosition, status} = useUserPosition({
    prompt: isLocating,
  });

  function changePosition(position: Position | null): void {
    setIsLocating(false);
    onChange(position);
  }

  // Only a fresh fix counts: the stored position may be from another day.
  const hasFix = isLocating && status === 'located';
  const applyFix = useEffectEvent(() => changePosition(userPosition));
  useEffect(() => (hasFix ? applyFix() : undefined), [hasFix]);

  function openPicker(): void {
    openSheet(
      <PositionPickerSheet
        center={value ?? mapCenter ?? userPosition}
        onConfirm={changePosition}
      />,
    );
  }

  const hasFailed = isLocating && ['denied', 'unavailable'].includes(status);
  const hint = isLocating
    ? t('customPlace.locating')
    : t('customPlace.noPositionHint');

  return (
    <Section
      label={t('customPlace.position')}
      action={
        value
          ? {label: t('common.remove'), onPress: () => changePosition(null)}
          : undefined
      }>
      <ChipGroup>
        <Chip
          label={t('customPlace.useCurrentLocation')}
          icon="crosshairs-gps"
          onPress={() => setIsLocating(true)}
        />
        <Chip
          label={t('customPlace.chooseOnMap')}
          icon="map-marker-outline"
          onPress={openPicker}
        />
      </ChipGroup>
      {(isLocating || !value) && (
        <AppText
          aria-live="polite"
          variant="secondary"
          color={hasFailed ? 'error' : 'textSecondary'}>
          {hasFailed ? t('customPlace.locationFailed') : hint}
        </AppText>
      )}
      {value && (
        <View style={styles.preview}>
          <MiniMap
            id="position"
            name={t('customPlace.chosenSpot')}
            kind="unsaved"
            category={category}
            position={value}
          />
        </View>
      )}
    </Section>
  );
}

const useStyles = createStyles(({colors}) => ({
  preview: {
    height: 110,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
