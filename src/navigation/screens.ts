import {CreditsScreen} from '../components/Credits/CreditsScreen';
import {AddFriendScreen} from '../components/Friends/AddFriendScreen';
import {FriendProfileScreen} from '../components/Friends/FriendProfileScreen';
import {PendingRequestsScreen} from '../components/Friends/PendingRequestsScreen';
import {FriendsScreen} from '../components/Friends/FriendsScreen';
import {ImportReviewScreen} from '../components/Import/ImportReviewScreen';
import {ImportScreen} from '../components/Import/ImportScreen';
import {PrivacyScreen, TermsScreen} from '../components/Legal/LegalScreens';
import {AddListPlacesScreen} from '../components/Lists/AddListPlacesScreen';
import {
  ListDetailScreen,
  ListLinkScreen,
} from '../components/Lists/ListDetailScreen';
import {ListMapScreen} from '../components/Lists/ListMapScreen';
import {ListsScreen} from '../components/Lists/ListsScreen';
import {BlockedUsersScreen} from '../components/Moderation/BlockedUsersScreen';
import {NotificationsScreen} from '../components/Notifications/NotificationsScreen';
import {PlaceDetailScreen} from '../components/PlaceDetail/PlaceDetailScreen';
import {PaywallScreen} from '../components/Pro/PaywallScreen';
import {RecommendationsScreen} from '../components/Recommendations/RecommendationsScreen';
import {SearchScreen} from '../components/Search/SearchScreen';
import {DeleteAccountScreen} from '../components/Settings/DeleteAccountScreen';
import {SettingsScreen} from '../components/Settings/SettingsScreen';
import {SmartListScreen} from '../components/SmartLists/SmartListScreen';
import {UnsentChangesScreen} from '../components/Sync/UnsentChangesScreen';
import {TagsScreen} from '../components/Tags/TagsScreen';

// A screen declares its params with `StaticScreenProps<Params>`; types.ts infers
// the route types from there. Params hold ids and strings, never whole records.

/** Pushed inside whichever tab is active, so that Back stays in that tab. */
export const stackScreens = {
  Credits: CreditsScreen,
  AddFriend: AddFriendScreen,
  AddListPlaces: AddListPlacesScreen,
  BlockedUsers: BlockedUsersScreen,
  DeleteAccount: DeleteAccountScreen,
  FriendProfile: FriendProfileScreen,
  Friends: FriendsScreen,
  Import: ImportScreen,
  ImportReview: ImportReviewScreen,
  ListDetail: ListDetailScreen,
  ListLink: ListLinkScreen,
  ListMap: ListMapScreen,
  Lists: ListsScreen,
  Notifications: NotificationsScreen,
  PendingRequests: PendingRequestsScreen,
  PlaceDetail: PlaceDetailScreen,
  Recommendations: RecommendationsScreen,
  Search: SearchScreen,
  Settings: SettingsScreen,
  SmartList: SmartListScreen,
  Tags: TagsScreen,
  UnsentChanges: UnsentChangesScreen,
};

/** Cover the tab bar and any open sheet, which keeps its input. Need a signed-in user. */
export const fullScreens = {
  Paywall: PaywallScreen,
};

/** Full screens that also open before sign-in. */
export const publicScreens = {
  Privacy: PrivacyScreen,
  Terms: TermsScreen,
};
