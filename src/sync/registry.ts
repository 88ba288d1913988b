import {
  customPlaceOperations,
  customPlacesSnapshot,
} from './customPlaces/customPlaces';
import type {OperationDefinition, SnapshotDefinition} from './definitions';
import {itemOperations} from './lists/itemOperations';
import {listOperations} from './lists/listOperations';
import {listsSnapshot} from './lists/listsSnapshot';
import {memberOperations} from './lists/memberOperations';
import {
  notificationSettingsSnapshot,
  reviewRemindersSnapshot,
  updateSettingsOperation,
} from './reminders/reminders';
import {
  dismissReplacedTextOperation,
  replacedTextsSnapshot,
} from './replacedTexts/replacedTexts';
import {savedPlaceOperations} from './savedPlaces/savedPlaceOperations';
import {savedPlacesSnapshot} from './savedPlaces/savedPlacesSnapshot';
import {visitOperations} from './savedPlaces/visitOperations';
import {friendsSnapshot} from './social/friendsSnapshot';
import {socialOperations} from './social/socialOperations';
import {tagOperations} from './tags/tagOperations';
import {tagsSnapshot} from './tags/tagsSnapshot';

export const snapshotDefinitions: SnapshotDefinition[] = [
  savedPlacesSnapshot,
  listsSnapshot,
  tagsSnapshot,
  replacedTextsSnapshot,
  customPlacesSnapshot,
  notificationSettingsSnapshot,
  reviewRemindersSnapshot,
  friendsSnapshot,
];

export const operationDefinitions: OperationDefinition[] = [
  ...savedPlaceOperations,
  ...visitOperations,
  ...listOperations,
  ...itemOperations,
  ...memberOperations,
  ...tagOperations,
  ...customPlaceOperations,
  ...socialOperations,
  dismissReplacedTextOperation,
  updateSettingsOperation,
];

const definitionsByType = new Map(
  operationDefinitions.map(definition => [definition.type, definition]),
);

export function isOperationType(type: string): boolean {
  return definitionsByType.has(type);
}

export function getOperationDefinition(type: string): OperationDefinition {
  const definition = definitionsByType.get(type);
  if (definition === undefined) {
    throw new Error(`Operation type "${type}" is not in sync/registry.ts.`);
  }
  return definition;
}
