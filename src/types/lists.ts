export type {
  ListItemResponse as ListItem,
  ListMemberResponse as ListMember,
  ListPreview,
  ListResponse as PlaceList,
  ListVisibility,
} from './api';

export type InvitationAnswer = 'accept' | 'decline';
