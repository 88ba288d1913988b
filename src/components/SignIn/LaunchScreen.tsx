import {StyleSheet, View} from 'react-native';
import {ForkmarkMark, Screen} from '../shared';

/** Continues the native launch screen while the stored session loads. */
export function LaunchScreen() {
  return (
    <Screen edges={[]}>
      <View style={styles.content}>
        <ForkmarkMark size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
