import type {LinkingOptions} from '@react-navigation/native';

/** Maps `forkmark://` and `publicUrl` links to screens. Each path belongs to one tab. */
export function createLinking(
  publicUrl: string,
): LinkingOptions<ReactNavigation.RootParamList> {
  return {
    prefixes: ['forkmark://', publicUrl],
    config: {
      screens: {
        Tabs: {
          screens: {
            WishlistTab: {
              initialRouteName: 'Wishlist',
              screens: {
                Wishlist: 'wishlist',
                PlaceDetail: 'places/:placeId',
                Lists: 'lists',
                ListDetail: 'lists/:listId',
                ListLink: 'l/:token',
              },
            },
            VisitedTab: {
              initialRouteName: 'Visited',
              screens: {Visited: 'visited'},
            },
            MapTab: {initialRouteName: 'Map', screens: {Map: 'map'}},
            SocialTab: {
              initialRouteName: 'Social',
              screens: {
                Social: 'social',
                AddFriend: 'u/:handle',
                Notifications: 'notifications',
              },
            },
            ProfileTab: {
              initialRouteName: 'Profile',
              screens: {
                Profile: 'profile',
                BlockedUsers: 'blocked-users',
                Settings: 'settings',
              },
            },
          },
        },
      },
    },
  };
}
