import type { ReactElement, ReactNode } from 'react';
import { StackScreen, SubmitButton } from '@/app/components/ui';
import type { FormSubmission } from '@/app/hooks/ui/useForm';
import { useSession } from '@/app/providers/SessionProvider';
import { SuspensionNotice } from './SuspensionNotice';

interface ComposerScreenProps {
  title: string;
  form: FormSubmission;
  submitLabel: string;
  children: ReactNode;
}

/** The screen for a new post. A suspended user sees the reason instead of the form. */
export function ComposerScreen({
  title,
  form,
  submitLabel,
  children,
}: ComposerScreenProps): ReactElement {
  const suspension = useSession().user?.suspension;
  if (suspension) {
    return (
      <StackScreen title={title} isModal>
        <SuspensionNotice suspension={suspension} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={title}
      isModal
      gap="lg"
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      {children}
    </StackScreen>
  );
}
