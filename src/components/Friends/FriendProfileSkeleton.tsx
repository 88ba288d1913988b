import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {SkeletonBlock, SkeletonList} from '../shared';
import {IDENTITY_AVATAR_SIZE} from './UserIdentity';

export function FriendProfileSkeleton() {
  return (
    <>
      <View style={styles.identity}>
        <SkeletonBlock
          width={IDENTITY_AVATAR_SIZE}
          height={IDENTITY_AVATAR_SIZE}
        />
        <SkeletonBlock width={150} height={16} />
        <SkeletonBlock width={90} height={10} />
      </View>
      <SkeletonList rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', gap: spacing.md, paddingBottom: spacing.lg},
});
