import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {
  answerInvitationOperation,
  type AnswerPayload,
} from '../sync/lists/memberOperations';
import {NOTIFICATIONS_QUERY_KEY} from '../sync/social/queryKeys';
import type {InvitationAnswer} from '../types/lists';
import {useOperations} from './useSyncStatus';

/** The answer to `listId`'s invitation, from when it is queued until the notifications show it. */
export function useInvitationAnswer(
  listId: string,
): InvitationAnswer | undefined {
  const queryClient = useQueryClient();
  const operation = useOperations().find(
    ({type, entityIds}) =>
      type === answerInvitationOperation.type && entityIds.includes(listId),
  );
  const queuedAnswer = (operation?.payload as AnswerPayload | undefined)
    ?.answer;
  const [lastAnswer, setLastAnswer] = useState(queuedAnswer);

  useEffect(() => {
    if (queuedAnswer) {
      setLastAnswer(queuedAnswer);
    } else if (lastAnswer) {
      void queryClient
        .invalidateQueries({queryKey: NOTIFICATIONS_QUERY_KEY})
        .then(() => setLastAnswer(undefined));
    }
  }, [queryClient, queuedAnswer, lastAnswer]);

  return queuedAnswer ?? lastAnswer;
}
