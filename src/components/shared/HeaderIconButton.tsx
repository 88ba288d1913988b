import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {IconButton} from './IconButton';

/** The last action of a StackHeader. Aligns the icon, not its touch area, with the gutter. */
export function HeaderIconButton(
  props: Omit<ComponentProps<typeof IconButton>, 'variant' | 'style'>,
) {
  return <IconButton variant="plain" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({button: {marginRight: -spacing.sm}});
