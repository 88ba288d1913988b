import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useInvitationAnswer} from '../../hooks/useInvitationAnswer';
import {useListWrites} from '../../hooks/useListWrites';
import {useNotificationWrites} from '../../hooks/useNotifications';
import {spacing} from '../../theme';
import type {InvitationAnswer, PlaceList} from '../../types/lists';
import {Button, ContextLine, showSaveFailure} from '../shared';
import {SyncMarker} from '../Sync/SyncMarker';

const ANSWERS: InvitationAnswer[] = ['accept', 'decline'];

interface InvitationButtonsProps {
  list: Pick<PlaceList, 'id' | 'name'>;
  onAnswer?: (answer: InvitationAnswer) => void;
}

/** Accept and Decline, or the answer while it is pending. */
export function InvitationButtons({list, onAnswer}: InvitationButtonsProps) {
  const {t} = useTranslation();
  const {answerInvitation} = useListWrites();
  const {markInvitationRead} = useNotificationWrites();
  const pendingAnswer = useInvitationAnswer(list.id);

  async function submitAnswer(answer: InvitationAnswer) {
    await answerInvitation(list, answer);
    // An invitation can be answered offline, long before the server marks it read.
    await markInvitationRead(list.id);
    onAnswer?.(answer);
  }

  if (pendingAnswer) {
    return (
      <View style={styles.row}>
        <ContextLine
          icon={pendingAnswer === 'accept' ? 'check' : 'close'}
          text={t(`lists.operations.${pendingAnswer}`)}
        />
        <SyncMarker entityId={list.id} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {ANSWERS.map(answer => (
        <Button
          key={answer}
          label={t(`lists.invite.${answer}`)}
          aria-label={t('lists.invite.answerNamed', {
            action: t(`lists.invite.${answer}`),
            name: list.name,
          })}
          variant={answer === 'accept' ? 'primary' : 'surface'}
          size="small"
          onPress={() => submitAnswer(answer).catch(showSaveFailure)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
