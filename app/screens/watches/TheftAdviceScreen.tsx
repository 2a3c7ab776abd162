import type { ReactElement } from 'react';
import { ResultHeader } from '@/app/components/check/ResultHeader';
import { Button, Footnote, Notice, QueryStateScreen, ScrollScreen } from '@/app/components/ui';
import { TheftFollowUp } from '@/app/components/watches/TheftFollowUp';
import { useAnnouncement } from '@/app/hooks/ui/useAnnouncement';
import { useWatch } from '@/app/hooks/watches/useWatches';
import type { ScreenProps } from '@/app/navigation/routes';
import { getWatchName } from '@/app/utils/watchName';

const HEADER_CONTENT = {
  title: 'Your watch is flagged',
  icon: 'megaphone',
  gradient: 'stolen',
} as const;

export function TheftAdviceScreen({ navigation, route }: ScreenProps<'TheftAdvice'>): ReactElement {
  const watchQuery = useWatch(route.params.id);
  const watch = watchQuery.data;
  useAnnouncement(HEADER_CONTENT.title);
  if (!watch) return <QueryStateScreen title={HEADER_CONTENT.title} query={watchQuery} />;

  return (
    <ScrollScreen
      isHeaderScrolling
      headerGradient={HEADER_CONTENT.gradient}
      header={
        <ResultHeader
          content={HEADER_CONTENT}
          subtitle={`Every check now shows your ${getWatchName(watch)} as stolen.`}
        />
      }
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <Notice
        tone="danger"
        icon="call"
        title="Now contact the police"
        message="Lugmark does not replace a police report. Give them the full serial and ask for a reference number, which your insurer will need."
      />
      <TheftFollowUp watch={watch} />
      <Footnote>
        If your phone was taken too, change your password in Profile. That signs it out.
      </Footnote>
    </ScrollScreen>
  );
}
