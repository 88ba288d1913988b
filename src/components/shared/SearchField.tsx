import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {createStyles, MIN_TOUCH_SIZE, radii, spacing} from '../../theme';
import {BaseInput} from './BaseInput';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface SearchFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  icon = 'magnify',
  style,
  ...inputProps
}: SearchFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, style]}>
      <Icon name={icon} color="textSecondary" />
      <BaseInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label={t('common.clear')}
          hitSlop={spacing.md}
          onPress={() => inputProps.onChangeText('')}>
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  focused: {borderColor: colors.primary},
}));
