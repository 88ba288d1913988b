import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme';
import {zTagColor} from '../../types/api/zod.gen';
import type {TagColor} from '../../types/filters';
import {Section, Touchable} from '../shared';
import {TagSwatch} from './TagSwatch';

interface TagColorPickerProps {
  value: TagColor;
  onChange: (color: TagColor) => void;
}

export function TagColorPicker({value, onChange}: TagColorPickerProps) {
  const {t} = useTranslation();
  return (
    <Section label={t('tags.form.color')}>
      <View role="radiogroup" style={styles.options}>
        {zTagColor.options.map(color => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`tags.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.option}>
            <TagSwatch
              color={color}
              icon={color === value ? 'check' : undefined}
            />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap'},
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
