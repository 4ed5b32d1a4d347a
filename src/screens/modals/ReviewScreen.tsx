import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftEditor } from '@/components/review/DraftEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { ImageOff } from '@/components/ui/icons';
import { StackPage } from '@/components/ui/StackPage';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useUnsentReport } from '@/hooks/useUnsentReports';
import type { ScreenProps } from '@/navigation/types';
import { deleteReport, submitReport } from '@/services/reports/report-actions';
import { showToast } from '@/services/toast';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactNode {
  const { draftIds } = route.params;
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const draft = useUnsentReport(draftIds[index]);
  const isBatch = draftIds.length > 1;
  const hasNextDraft = index < draftIds.length - 1;
  const progressLabel = isBatch
    ? t('review.progress', { number: index + 1, total: draftIds.length })
    : null;
  useAnnouncement(progressLabel);

  function submitDraft(id: string): void {
    submitReport(id);
    if (hasNextDraft) {
      setIndex(index + 1);
    } else if (isBatch) {
      showToast('success', t('review.batchFinished'));
      navigation.popTo('Tabs', { screen: 'MyReports' });
    } else {
      navigation.replace('ReportDetail', { reportId: id });
    }
  }

  function discardDraft(id: string): void {
    deleteReport(id);
    if (hasNextDraft) setIndex(index + 1);
    else navigation.goBack();
  }

  // The draft is gone only while this screen animates away.
  if (!draft) return null;
  if (draft.status === 'draft' && draft.errorCode === 'photo_unreadable') {
    return (
      <StackPage>
        <EmptyState
          icon={ImageOff}
          title={t('review.unreadableTitle')}
          message={t('review.unreadableMessage')}
          action={{ label: t('review.discard'), onPress: () => discardDraft(draft.id) }}
        />
      </StackPage>
    );
  }
  return (
    <DraftEditor
      key={draft.id}
      draft={draft}
      progressLabel={progressLabel}
      followsAnotherDraft={index > 0}
      onSubmit={() => submitDraft(draft.id)}
      onDiscard={() => discardDraft(draft.id)}
    />
  );
}
