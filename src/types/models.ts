// The app's names for the generated response types that every feature uses.
export type {
  Category,
  CurrentUserResponse as CurrentUser,
  PlaceResponse as Place,
  RatingScale,
  SavedPlaceResponse as SavedPlace,
  SavedPlaceStatus,
  Tier,
  VisitResponse as Visit,
} from './api';
