import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useSyncEngine} from '../../hooks/useAuth';
import {useOperations} from '../../hooks/useSyncStatus';
import {
  useTextConflicts,
  type TextConflict,
} from '../../hooks/useTextConflicts';
import {
  findBlockedOperations,
  isRejected,
  type Operation,
} from '../../sync/operation';
import {spacing} from '../../theme';
import {
  EmptyState,
  ItemList,
  Screen,
  SectionLabel,
  StackHeader,
} from '../shared';
import {OperationCard} from './OperationCard';
import {TextConflictCard} from './TextConflictCard';

type Row =
  | {type: 'section'; key: 'needsReview' | 'waiting'}
  | {type: 'conflict'; key: string; conflict: TextConflict}
  | {type: 'operation'; key: string; operation: Operation; isBlocked: boolean};

function createRows(
  operations: readonly Operation[],
  conflicts: TextConflict[],
): Row[] {
  const blockedOperations = new Set(
    findBlockedOperations(operations, isRejected),
  );
  const createOperationRow = (operation: Operation): Row => ({
    type: 'operation',
    key: operation.id,
    operation,
    isBlocked: blockedOperations.has(operation) && !isRejected(operation),
  });
  const createSection = (key: 'needsReview' | 'waiting', rows: Row[]): Row[] =>
    rows.length > 0 ? [{type: 'section', key}, ...rows] : [];

  return [
    ...createSection('needsReview', [
      ...operations.filter(isRejected).map(createOperationRow),
      ...conflicts.map((conflict): Row => ({
        type: 'conflict',
        key: conflict.replacedText.id,
        conflict,
      })),
    ]),
    ...createSection(
      'waiting',
      operations
        .filter(operation => !isRejected(operation))
        .map(createOperationRow),
    ),
  ];
}

function ChangeRow({row}: {row: Row}) {
  const {t} = useTranslation();
  switch (row.type) {
    case 'section':
      return (
        <SectionLabel
          label={t(`sync.unsent.${row.key}`)}
          style={styles.section}
        />
      );
    case 'conflict':
      return <TextConflictCard conflict={row.conflict} />;
    case 'operation':
      return (
        <OperationCard operation={row.operation} isBlocked={row.isBlocked} />
      );
  }
}

export function UnsentChangesScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const rows = createRows(useOperations(), useTextConflicts());

  return (
    <Screen>
      <StackHeader title={t('sync.unsent.title')} />
      {rows.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title={t('sync.unsent.emptyTitle')}
          message={t('sync.unsent.emptyMessage')}
          action={{label: t('common.done'), onPress: () => navigation.goBack()}}
        />
      ) : (
        <ItemList
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          renderItem={({item}) => <ChangeRow row={item} />}
          onRefresh={() => engine.flush()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({section: {paddingTop: spacing.gutter}});
