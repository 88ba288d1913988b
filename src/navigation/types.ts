import type {NavigatorScreenParams} from '@react-navigation/native';
import type {JSXElementConstructor} from 'react';
import type {fullScreens, publicScreens, stackScreens} from './screens';

type ParamsOf<Component> =
  Component extends JSXElementConstructor<infer Props>
    ? Props extends {route: {params: infer Params}}
      ? Params
      : undefined
    : never;

type ParamListOf<Screens> = {[Name in keyof Screens]: ParamsOf<Screens[Name]>};

export type VisitedSegment = 'all' | 'ranked';

export type TabStackParamList = ParamListOf<typeof stackScreens> & {
  Wishlist: undefined;
  Visited: {segment: VisitedSegment} | undefined;
  Map: undefined;
  Social: undefined;
  Profile: undefined;
};

export type TabParamList = Record<
  'WishlistTab' | 'VisitedTab' | 'MapTab' | 'SocialTab' | 'ProfileTab',
  NavigatorScreenParams<TabStackParamList> | undefined
>;

type SignInParamList = {
  Welcome: undefined;
  EnterEmail: undefined;
  EnterCode: {email: string};
  ChooseHandle: undefined;
};

type RootStackParamList = ParamListOf<
  typeof fullScreens & typeof publicScreens
> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
};

// An action bubbles up to the first navigator that has its route, so
// `useNavigation()` accepts the routes of every level.
declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        RootStackParamList,
        SignInParamList,
        TabParamList,
        TabStackParamList {}
  }
}
