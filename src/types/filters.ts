export type {
  CityReference,
  SmartRules,
  TagColor,
  TagResponse as Tag,
} from './api';
