import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPage } from '@/components/reports/PhotoPage';
import { AnalysisNotice } from '@/components/review/AnalysisNotice';
import { AnonymousSection } from '@/components/review/AnonymousSection';
import { CategorySection } from '@/components/review/CategorySection';
import { DescriptionSection } from '@/components/review/DescriptionSection';
import { LocationCard } from '@/components/review/LocationCard';
import { LocationNotice } from '@/components/review/LocationNotice';
import { NearbyRequests } from '@/components/review/NearbyRequests';
import { PhotoNotices } from '@/components/review/PhotoNotices';
import { SubmitFooter } from '@/components/review/SubmitFooter';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Trash, X } from '@/components/ui/icons';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { getConfidenceLevel, isAnalysisInProgress } from '@/domain/draft-analysis';
import type { UnsentReport } from '@/domain/unsent-report';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

interface DraftEditorProps {
  draft: UnsentReport;
  /** Such as "2 of 5"; null for a single draft. */
  progressLabel: string | null;
  /** Its Submit button then appears under the finger that submitted the previous draft. */
  followsAnotherDraft: boolean;
  onSubmit: () => void;
  onDiscard: () => void;
}

export function DraftEditor({
  draft,
  progressLabel,
  followsAnotherDraft,
  onSubmit,
  onDiscard,
}: DraftEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSubmitLocked = useDoubleTapGuard(followsAnotherDraft);
  const [isDraggingPin, setIsDraggingPin] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isAnalyzing = isAnalysisInProgress(draft);

  // The map and the dropdowns are memoized, so that a keystroke does not render them.
  const adjustLocation = useCallback(
    () => navigation.navigate('AdjustLocation', { draftId: draft.id }),
    [navigation, draft.id],
  );

  return (
    <PhotoPage
      layout="compact"
      reportId={draft.id}
      photo={draft}
      photoLabel={isAnalyzing && <OverlayLabel label={t('review.analyzing')} isLoading />}
      leadingAction={{ label: t('review.close'), icon: X, onPress: () => navigation.goBack() }}
      toolbarLabel={progressLabel && <OverlayLabel label={progressLabel} />}
      trailingAction={{
        label: t('review.discard'),
        icon: Trash,
        onPress: () => setIsConfirmingDiscard(true),
      }}
      scrollEnabled={!isDraggingPin}
      footer={<SubmitFooter draft={draft} isLocked={isSubmitLocked} onSubmit={onSubmit} />}
    >
      <PhotoNotices draft={draft} />
      <LocationCard
        draftId={draft.id}
        location={draft.location}
        address={draft.address}
        isLocating={draft.isLocating}
        onAdjust={adjustLocation}
        onDraggingChange={setIsDraggingPin}
      />
      <LocationNotice draft={draft} onAdjust={adjustLocation} />
      <AnalysisNotice draft={draft} />
      <CategorySection
        draftId={draft.id}
        serviceCode={draft.serviceCode}
        attributes={draft.attributes}
        confidence={getConfidenceLevel(draft)}
        isAnalyzing={isAnalyzing}
      />
      <DescriptionSection draft={draft} />
      <NearbyRequests draft={draft} />
      <AnonymousSection draft={draft} />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title={t('review.discardTitle')}
        message={t('review.discardMessage')}
        confirmLabel={t('review.discardConfirm')}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </PhotoPage>
  );
}
