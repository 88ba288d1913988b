import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useLists} from '../../hooks/useLists';
import type {PlaceList} from '../../types/lists';
import type {Place} from '../../types/models';
import {containsPlace} from '../../utils/lists';
import {Chip, ChipGroup, Section} from '../shared';
import {openListForm} from './ListForm';
import {useItemToggle} from './useItemToggle';

const COLLAPSED_LIST_COUNT = 5;

/** By list id, whether the place belongs in that list. Holds only the chips that were pressed. */
export const listChoicesSchema = z.record(z.string(), z.boolean());

type ListChoices = z.infer<typeof listChoicesSchema>;

/** Returns a function that adds `place` to, and removes it from, the chosen lists. */
export function useApplyListChoices(
  place: Place,
): (choices: ListChoices) => Promise<void> {
  const {lists} = useLists();
  const toggleItem = useItemToggle();

  return async choices => {
    for (const list of lists) {
      if (choices[list.id] === !containsPlace(list, place.id)) {
        await toggleItem(list, place);
      }
    }
  };
}

/** The Save sheet's chips, bound to its form's `listChoices`. */
export function ListSelection({place}: {place: Place}) {
  const {t} = useTranslation();
  const {lists} = useLists();
  const {control} = useFormContext<{listChoices: ListChoices}>();
  const {field} = useController({control, name: 'listChoices'});
  const [isExpanded, setIsExpanded] = useState(false);

  const isChosen = (list: PlaceList) =>
    field.value[list.id] ?? containsPlace(list, place.id);
  const setChoice = (listId: string, value: boolean) =>
    field.onChange({...field.value, [listId]: value});
  const shownLists = lists.filter(
    (list, index) =>
      isExpanded ||
      index < COLLAPSED_LIST_COUNT ||
      list.id in field.value ||
      isChosen(list),
  );

  return (
    <Section label={t('lists.title')}>
      <ChipGroup>
        {shownLists.map(list => (
          <Chip
            key={list.id}
            label={list.name}
            icon={isChosen(list) ? 'check' : undefined}
            isSelected={isChosen(list)}
            onPress={() => setChoice(list.id, !isChosen(list))}
          />
        ))}
        {shownLists.length < lists.length && (
          <Chip
            label={t('lists.add.showAll', {count: lists.length})}
            icon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Chip
          label={t('lists.new')}
          icon="plus"
          onPress={() =>
            openListForm({onCreate: listId => setChoice(listId, true)})
          }
        />
      </ChipGroup>
    </Section>
  );
}
