import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {
  ALL_EDGES,
  AppText,
  Screen,
  ScrollContent,
  StackHeader,
} from '../shared';

interface SignInStepProps {
  title: string;
  message: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The layout that the e-mail, code and handle screens share. */
export function SignInStep({
  title,
  message,
  onBack,
  children,
}: SignInStepProps) {
  return (
    <Screen edges={ALL_EDGES}>
      <StackHeader hasDivider={false} onBack={onBack} />
      <ScrollContent bottomOffset={96} contentContainerStyle={styles.content}>
        <View style={styles.titles}>
          <AppText role="heading" variant="tabTitle">
            {title}
          </AppText>
          <AppText variant="lead" color="textSecondary">
            {message}
          </AppText>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: spacing.sm, paddingHorizontal: spacing.lg},
  titles: {gap: spacing.sm, marginBottom: spacing.sm},
});
