import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { StackParams } from './routes';

const FORM_STEP_NAMES: string[] = [
  'WatchForm',
  'WatchProofs',
  'WatchSubmission',
  'BusinessApplication',
  'BusinessDocuments',
] satisfies (keyof StackParams)[];

/** An action that closes all steps of a form and, with `payment`, opens Payment in one transition. */
export function closeFormSteps(
  payment?: StackParams['Payment'],
): (state: NavigationState) => CommonActions.Action {
  return (state) => {
    const routes = state.routes.filter((route) => !FORM_STEP_NAMES.includes(route.name));
    if (payment)
      routes.push({ key: `Payment-${payment.targetId}`, name: 'Payment', params: payment });
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}
