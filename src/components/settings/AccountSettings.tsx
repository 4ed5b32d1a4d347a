import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { LogOut, Trash } from '@/components/ui/icons';
import type { User } from '@/domain/api-types';
import { useAccountDeletion } from '@/hooks/useAccount';
import { getErrorMessage } from '@/services/error-message';
import { signOut } from '@/services/session';

export function AccountSettings({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'sign_out' | 'delete' | null>(null);
  const deletion = useAccountDeletion(user.id);

  function closeDialog(): void {
    setOpenDialog(null);
    deletion.reset();
  }

  return (
    <>
      <Card>
        <SettingsRow
          label={t('settings.signOut')}
          icon={LogOut}
          variant="action"
          onPress={() => setOpenDialog('sign_out')}
        />
        <SettingsRow
          label={t('settings.deleteAccount')}
          icon={Trash}
          variant="danger"
          onPress={() => setOpenDialog('delete')}
        />
      </Card>
      <ConfirmDialog
        isVisible={openDialog === 'sign_out'}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        variant="primary"
        onConfirm={signOut}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={openDialog === 'delete'}
        title={t('settings.deleteTitle')}
        message={t('settings.deleteMessage')}
        confirmLabel={t('settings.deleteConfirm')}
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={closeDialog}
      />
    </>
  );
}
