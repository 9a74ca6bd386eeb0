import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PerfumeFilter } from '../shared/payloads/search';
import type { Banner } from '../shared/responses/perfumes';

export type TabParams = {
  Home: undefined;
  Search: { filter: PerfumeFilter } | undefined;
  ForYou: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Perfume: { perfumeId: string };
  ReviewEditor: { perfumeId: string; perfumeName: string; reviewId?: string };
  ReviewThread: { reviewId: string };
  TasteTest: undefined;
  TestResult: undefined;
  Member: { userId: string };
  SimilarUsers: undefined;
  SignIn: { signedOut: true } | undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  DeletionOutcome: undefined;
  Admin: undefined;
  BannerEditor: { banner?: Banner };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<keyof StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
