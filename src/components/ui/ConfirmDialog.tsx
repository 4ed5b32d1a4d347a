import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/theme/color-scheme-context';
import { RADII } from '@/theme/tokens';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  variant = 'danger',
  isLoading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  useAnnouncement(isVisible ? title : null);

  return (
    <Portal>
      <Dialog
        visible={isVisible}
        theme={{ colors: { backdrop: palette.backdrop } }}
        dismissable={!isLoading}
        style={{
          alignSelf: 'center',
          width: '88%',
          maxWidth: 400,
          maxHeight: '92%',
          marginVertical: 0,
          borderRadius: RADII.hero,
          borderWidth: 1,
          borderColor: palette.border,
          backgroundColor: palette.surface,
        }}
        onDismiss={onCancel}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          contentContainerClassName="gap-2.5 px-6 pb-6"
        >
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text color="textSecondary" className="mb-2">
            {message}
          </Text>
          {error && <FieldError message={error} />}
          <Button
            label={confirmLabel}
            variant={variant}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onCancel}
          />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}
