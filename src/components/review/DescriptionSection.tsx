import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { History, Languages } from '@/components/ui/icons';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import limits from '@/data/input-limits.json';
import { isAnalysisInProgress } from '@/domain/draft-analysis';
import { validateDescription } from '@/domain/draft-validation';
import { countCharacters } from '@/domain/text';
import { getEnglishDescription, type UnsentReport } from '@/domain/unsent-report';
import { setDraftDescription } from '@/services/drafts/edit-draft';

const LENGTH_LIMITS = { min: limits.descriptionMinLength, max: limits.descriptionMaxLength };
const MIN_INPUT_HEIGHT = 88;
const MAX_INPUT_HEIGHT = 260;

export function DescriptionSection({ draft }: { draft: UnsentReport }): ReactNode {
  const { t } = useTranslation();
  const [isWritingManually, setIsWritingManually] = useState(false);
  const [contentHeight, setContentHeight] = useState(0);
  const { id, description, previousCityRequestId } = draft;

  if (isAnalysisInProgress(draft) && !description && !isWritingManually) {
    return (
      <Section
        title={t('common.description')}
        accessory={
          <TextButton
            label={t('review.writeMyself')}
            variant="caption"
            onPress={() => setIsWritingManually(true)}
          />
        }
      >
        <View className="gap-2.5 rounded-input border border-border bg-surface p-4">
          <Skeleton className="h-3 rounded-full" />
          <Skeleton className="h-3 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      </Section>
    );
  }

  const error = validateDescription(description);
  const hasLengthError = error !== null && error !== 'description_missing';

  return (
    <Section
      title={t('common.description')}
      accessory={
        <Text variant="caption" color="textSecondary">
          {t('review.characterCount', { ...LENGTH_LIMITS, current: countCharacters(description) })}
        </Text>
      }
    >
      <FadeIn>
        <TextField
          label={t('common.description')}
          placeholder={t('review.descriptionPlaceholder')}
          multiline
          textAlignVertical="top"
          autoFocus={isWritingManually}
          style={{
            minHeight: Math.min(Math.max(contentHeight, MIN_INPUT_HEIGHT), MAX_INPUT_HEIGHT),
            maxHeight: MAX_INPUT_HEIGHT,
          }}
          value={description}
          error={hasLengthError ? t(`review.descriptionErrors.${error}`, LENGTH_LIMITS) : undefined}
          onChangeText={(text) => setDraftDescription(id, text)}
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(nativeEvent.contentSize.height)
          }
        />
      </FadeIn>
      {getEnglishDescription(draft) && (
        <Notice tone="neutral" icon={Languages} message={t('review.sentInEnglishToo')} />
      )}
      {previousCityRequestId && (
        <Notice
          tone="neutral"
          icon={History}
          message={t('review.previousReport', { number: previousCityRequestId })}
        />
      )}
    </Section>
  );
}
