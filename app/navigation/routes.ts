import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PaymentPurpose } from '@/app/api/schema';

export type TabParams = {
  CheckTab: NavigatorScreenParams<{ Check: CheckParams }> | undefined;
  LedgerTab: NavigatorScreenParams<{ Ledger: undefined }> | undefined;
  CommunityTab: undefined;
  WatchesTab: undefined;
  ProfileTab: undefined;
};

/** A new `formKey` clears the form. */
type CheckParams = { mode?: 'serial' | 'certificate'; formKey?: string } | undefined;

/** The screens of the root stack and of the tabs' stacks. The nearest stack that has a screen opens it. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Check: CheckParams;
  CheckResult: { brand: string; serial: string };
  Certificate: { code: string };
  Scanner: undefined;
  CheckHistory: undefined;
  PapersGuide: undefined;

  Directory: { brand: string } | undefined;
  BusinessProfile: { id: string };
  VerificationGuide: undefined;

  Ledger: undefined;
  LedgerEntry: { id: string };

  Community: undefined;
  Thread: { id: string };
  NewThread: undefined;
  NewStory: undefined;

  MyWatches: undefined;
  WatchDetail: { id: string };
  WatchForm: { id: string } | undefined;
  WatchProofs: { id: string };
  WatchSubmission: { id: string };
  TheftAdvice: { id: string };
  Payment: { purpose: PaymentPurpose; targetId: string; targetName: string; isRenewal?: boolean };

  MyBusiness: undefined;
  BusinessApplication: undefined;
  BusinessDocuments: undefined;
  BusinessEdit: undefined;

  SignIn: { reason: string };
  SignUp: undefined;
  ResetRequest: { email: string };
  ResetConfirmation: { email: string };

  Profile: undefined;
  FollowedBusinesses: undefined;
  BlockedAccounts: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;

  Moderation: undefined;
  WatchReview: { id: string };
  BusinessReview: { id: string };
  ReportReview: { id: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
