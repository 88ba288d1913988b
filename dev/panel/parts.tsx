import type {ReactNode} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

export const PANEL_COLOR = '#2B2140';

interface SectionProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function PanelSection({title, error, children}: SectionProps) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
      {error && <Text style={styles.error}>{error.message}</Text>}
    </View>
  );
}

interface ButtonProps {
  label: string;
  onPress(): void;
}

export function PanelButton({label, onPress}: ButtonProps) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <PanelText>{label}</PanelText>
    </Pressable>
  );
}

export function PanelText({children}: {children: ReactNode}) {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: {gap: 8},
  title: {color: '#C4B5E8', fontSize: 12, fontWeight: '700'},
  controls: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  error: {color: '#FF9AA2', fontSize: 13},
  button: {
    backgroundColor: '#54427D',
    borderRadius: 16,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  pressed: {opacity: 0.6},
  text: {color: '#FFFFFF', fontSize: 13, fontWeight: '600'},
});
