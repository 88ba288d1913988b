import {useQueryClient, type QueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {
  answerInvitationOperation,
  type AnswerPayload,
} from '../sync/lists/memberOperations';
import {NOTIFICATIONS_QUERY_KEY} from '../sync/social/queryKeys';
import {hasUnsentReadMark} from '../sync/social/socialOperations';
import type {InvitationAnswer} from '../types/lists';
import {useOperations} from './useSyncStatus';

async function refetchNotifications(queryClient: QueryClient): Promise<void> {
  const queryKey = NOTIFICATIONS_QUERY_KEY;
  await queryClient.invalidateQueries({queryKey});
  // A query that was disabled until this render starts its own request, after the call above.
  await queryClient.refetchQueries(
    {queryKey, fetchStatus: 'fetching'},
    {cancelRefetch: false},
  );
}

/** The answer to `listId`'s invitation, from when it is queued until the notifications show it. */
export function useInvitationAnswer(
  listId: string,
): InvitationAnswer | undefined {
  const queryClient = useQueryClient();
  const operations = useOperations();
  // The notification queries are disabled while a read mark is unsent.
  const canRefetch = !hasUnsentReadMark(operations);
  const operation = operations.find(
    ({type, entityIds}) =>
      type === answerInvitationOperation.type && entityIds.includes(listId),
  );
  const queuedAnswer = (operation?.payload as AnswerPayload | undefined)
    ?.answer;
  const [lastAnswer, setLastAnswer] = useState(queuedAnswer);

  useEffect(() => {
    if (queuedAnswer) {
      setLastAnswer(queuedAnswer);
    } else if (lastAnswer && canRefetch) {
      void refetchNotifications(queryClient).then(() =>
        setLastAnswer(undefined),
      );
    }
  }, [queryClient, queuedAnswer, lastAnswer, canRefetch]);

  return queuedAnswer ?? lastAnswer;
}
