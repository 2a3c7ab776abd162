import type { ReactElement } from 'react';
import { usePushTokenSync } from '@/app/hooks/alerts/usePushTokenSync';
import { useUserSync } from '@/app/hooks/accounts/useUserSync';
import { useReceiptSync } from '@/app/hooks/payments/useReceipts';
import { useSession } from '@/app/providers/SessionProvider';
import { ResetConfirmationScreen } from '@/app/screens/accounts/ResetConfirmationScreen';
import { ResetRequestScreen } from '@/app/screens/accounts/ResetRequestScreen';
import { SignInScreen } from '@/app/screens/accounts/SignInScreen';
import { SignUpScreen } from '@/app/screens/accounts/SignUpScreen';
import { BusinessApplicationScreen } from '@/app/screens/business/BusinessApplicationScreen';
import { BusinessDocumentsScreen } from '@/app/screens/business/BusinessDocumentsScreen';
import { BusinessEditScreen } from '@/app/screens/business/BusinessEditScreen';
import { MyBusinessScreen } from '@/app/screens/business/MyBusinessScreen';
import { CheckHistoryScreen } from '@/app/screens/check/CheckHistoryScreen';
import { CheckResultScreen } from '@/app/screens/check/CheckResultScreen';
import { PapersGuideScreen } from '@/app/screens/check/PapersGuideScreen';
import { ScannerScreen } from '@/app/screens/check/ScannerScreen';
import { NewStoryScreen } from '@/app/screens/community/NewStoryScreen';
import { NewThreadScreen } from '@/app/screens/community/NewThreadScreen';
import { ThreadScreen } from '@/app/screens/community/ThreadScreen';
import { VerificationGuideScreen } from '@/app/screens/directory/VerificationGuideScreen';
import { BusinessReviewScreen } from '@/app/screens/moderation/BusinessReviewScreen';
import { ModerationScreen } from '@/app/screens/moderation/ModerationScreen';
import { ReportReviewScreen } from '@/app/screens/moderation/ReportReviewScreen';
import { WatchReviewScreen } from '@/app/screens/moderation/WatchReviewScreen';
import { PaymentScreen } from '@/app/screens/payments/PaymentScreen';
import { AboutScreen } from '@/app/screens/profile/AboutScreen';
import { BlockedAccountsScreen } from '@/app/screens/profile/BlockedAccountsScreen';
import { ChangePasswordScreen } from '@/app/screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/app/screens/profile/DeleteAccountScreen';
import { FollowedBusinessesScreen } from '@/app/screens/profile/FollowedBusinessesScreen';
import { TheftAdviceScreen } from '@/app/screens/watches/TheftAdviceScreen';
import { WatchFormScreen } from '@/app/screens/watches/WatchFormScreen';
import { WatchProofsScreen } from '@/app/screens/watches/WatchProofsScreen';
import { WatchSubmissionScreen } from '@/app/screens/watches/WatchSubmissionScreen';
import { sharedScreens, Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';

// A native modal presentation would cover the app's sheets and toasts on iOS.
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;

const publicScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="CheckResult" component={CheckResultScreen} />
    <Stack.Screen
      name="Certificate"
      component={CheckResultScreen}
      getId={({ params }) => params.code}
    />
    <Stack.Screen name="Scanner" component={ScannerScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="CheckHistory" component={CheckHistoryScreen} />
    <Stack.Screen name="PapersGuide" component={PapersGuideScreen} />
    <Stack.Screen name="VerificationGuide" component={VerificationGuideScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);

const visitorScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ResetRequest" component={ResetRequestScreen} />
    <Stack.Screen name="ResetConfirmation" component={ResetConfirmationScreen} />
  </>
);

const memberScreens = (
  <>
    <Stack.Screen name="NewThread" component={NewThreadScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="NewStory" component={NewStoryScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="WatchForm" component={WatchFormScreen} />
    <Stack.Screen name="WatchProofs" component={WatchProofsScreen} />
    <Stack.Screen name="WatchSubmission" component={WatchSubmissionScreen} />
    <Stack.Screen name="TheftAdvice" component={TheftAdviceScreen} />
    <Stack.Screen name="Payment" component={PaymentScreen} />
    <Stack.Screen name="MyBusiness" component={MyBusinessScreen} />
    <Stack.Screen name="BusinessApplication" component={BusinessApplicationScreen} />
    <Stack.Screen name="BusinessDocuments" component={BusinessDocumentsScreen} />
    <Stack.Screen name="BusinessEdit" component={BusinessEditScreen} />
    <Stack.Screen name="FollowedBusinesses" component={FollowedBusinessesScreen} />
    <Stack.Screen name="BlockedAccounts" component={BlockedAccountsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

const moderatorScreens = (
  <>
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="WatchReview" component={WatchReviewScreen} />
    <Stack.Screen name="BusinessReview" component={BusinessReviewScreen} />
    <Stack.Screen name="ReportReview" component={ReportReviewScreen} />
  </>
);

/** When the session changes, the navigator closes the screens that the new one does not have. */
export function RootNavigator(): ReactElement {
  const { user } = useSession();
  useUserSync();
  usePushTokenSync();
  useReceiptSync();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {publicScreens}
      {sharedScreens}
      {user ? memberScreens : visitorScreens}
      {user?.role === 'moderator' && moderatorScreens}
    </Stack.Navigator>
  );
}
