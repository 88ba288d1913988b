import {StyleSheet, View} from 'react-native';
import {radii, useTheme} from '../../theme';
import {tagColors} from '../../theme/tagColors';
import type {TagColor} from '../../types/filters';
import {Icon, type IconName} from '../shared';

const SIZE = 34;

export function TagSwatch({color, icon}: {color: TagColor; icon?: IconName}) {
  const {scheme} = useTheme();
  return (
    <View style={[styles.swatch, {backgroundColor: tagColors[color][scheme]}]}>
      {icon && <Icon name={icon} size={18} color="surface" />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
