import type {Tag} from '../types/filters';
import type {SavedPlace} from '../types/models';

/** Replacements for the characters that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

// Only Latin combining marks are dropped: without its mark, ガスト would match カスト.
const FOLDED_CHARACTERS = /[\u0300-\u036f'‘’ßæœøłđðþı]/g;

/** Removes differences of case, accents, character width and apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTERS, character => REPLACEMENTS[character] ?? '');
}

// A record is never mutated: an edit replaces it, and with it its entry here.
const searchableTexts = new WeakMap<SavedPlace, string>();

function joinTexts(savedPlace: SavedPlace): string {
  const {place, note, source_note: sourceNote, visits} = savedPlace;
  let text = `${place.name} ${place.city} ${place.category} ${note ?? ''} ${sourceNote ?? ''}`;
  for (const visit of visits) {
    text += ` ${visit.note ?? ''}`;
  }
  return text;
}

function getSearchableText(savedPlace: SavedPlace): string {
  let text = searchableTexts.get(savedPlace);
  if (text === undefined) {
    text = foldText(joinTexts(savedPlace));
    searchableTexts.set(savedPlace, text);
  }
  return text;
}

/** Keeps the places whose name, city, category, notes and tags contain every word of `text`. */
export function filterByText(
  savedPlaces: readonly SavedPlace[],
  text: string,
  tags: readonly Tag[] = [],
): SavedPlace[] {
  const words = foldText(text).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return [...savedPlaces];
  }
  const terms = words.map(word => {
    const tagIds = new Set(
      tags.filter(tag => foldText(tag.name).includes(word)).map(tag => tag.id),
    );
    return {word, isMatchingTag: (tagId: string) => tagIds.has(tagId)};
  });
  return savedPlaces.filter(savedPlace => {
    const searchableText = getSearchableText(savedPlace);
    return terms.every(
      ({word, isMatchingTag}) =>
        searchableText.includes(word) || savedPlace.tag_ids.some(isMatchingTag),
    );
  });
}
