// Text that lost a conflict or overflowed in an import. The server keeps it until dismissed.
import {dismissReplacedText} from '../../services/replacedTexts';
import type {ReplacedTextResponse} from '../../types/api';
import {zReplacedTextResponse} from '../../types/api/zod.gen';
import type {Place} from '../../types/models';
import type {OperationDefinition, SnapshotDefinition} from '../definitions';

export type ConflictText = ReplacedTextResponse & {
  field: 'note' | 'source_note';
};

export function isConflictText(
  replacedText: ReplacedTextResponse,
): replacedText is ConflictText {
  return replacedText.field !== 'imported_text';
}

export const replacedTextsSnapshot: SnapshotDefinition<ReplacedTextResponse> = {
  name: 'replacedTexts',
  path: '/replaced-texts',
  itemSchema: zReplacedTextResponse,
  getKey: replacedText => replacedText.id,
};

export const dismissReplacedTextOperation: OperationDefinition<
  {place: Place; replacedTextId: string},
  undefined
> = {
  type: 'replacedText.dismiss',
  getEntityIds: ({place}) => [place.id],
  apply: (editor, {replacedTextId}) =>
    editor.setItem(replacedTextsSnapshot, replacedTextId, () => undefined),
  send: (api, {replacedTextId}, context) =>
    dismissReplacedText(api, replacedTextId, context),
  describe: ({place}, t) => ({
    title: place.name,
    action: t('sync.actions.dismissReplacedText'),
  }),
};
