import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import type {Relationship, UserSummary} from '../../types/api';
import {Badge, Button} from '../shared';
import {useRelationshipActions} from './useRelationshipActions';

const AVAILABLE_CHANGES = {
  none: ['send'],
  request_sent: ['cancel'],
  request_received: ['accept', 'decline'],
} as const;

interface RelationshipButtonsProps {
  user: UserSummary;
  relationship: Relationship;
  size?: 'small' | 'medium';
}

/** Add, Withdraw, or Accept and Decline: whichever `relationship` allows. */
export function RelationshipButtons({
  user,
  relationship,
  size = 'small',
}: RelationshipButtonsProps) {
  const {t} = useTranslation();
  const {changeRelationship, pendingChange} = useRelationshipActions(user);

  if (relationship === 'friend') {
    return <Badge label={t('friends.title')} icon="check" />;
  }
  return (
    <View style={styles.buttons}>
      {AVAILABLE_CHANGES[relationship].map(change => {
        const action = t(`friends.actions.${change}`);
        return (
          <Button
            key={change}
            label={action}
            aria-label={t('friends.actions.named', {
              action,
              name: user.display_name,
            })}
            icon={change === 'send' ? 'account-plus-outline' : undefined}
            variant={
              change === 'send' || change === 'accept' ? 'primary' : 'surface'
            }
            size={size}
            isLoading={pendingChange === change}
            disabled={pendingChange !== null}
            onPress={() => changeRelationship(change)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
