import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { CardGroup, ConfirmDialog, ListRow, Notice } from '@/components/common';
import { ROW_TEXT_INSET } from '@/components/settings/rowTextInset';
import { useDeleteCloudData, useSignOut } from '@/hooks/sync/useAccountActions';
import { t } from '@/i18n';
import type { SyncStatus } from '@/services/sync/syncStatus';

export function SyncAccountSection({ status }: { status: SyncStatus }): ReactElement {
  const signOut = useSignOut(status);
  const deletion = useDeleteCloudData(status);
  return (
    <>
      {deletion.errorMessage !== null && (
        <Notice tone="error" title={t('sync.deleteCloudData.failed')} message={deletion.errorMessage} />
      )}
      <CardGroup dividerInset={ROW_TEXT_INSET}>
        <ListRow icon={Mail} title={t('sync.account')} subtitle={status.email ?? undefined} />
        <ListRow
          icon={LogOut}
          title={t('sync.signOut.label')}
          subtitle={t('sync.signOut.hint')}
          onPress={signOut.askForConfirmation}
        />
        {status.phase !== 'signInRequired' && (
          <ListRow
            icon={Trash}
            title={t('sync.deleteCloudData.label')}
            titleColor="error"
            subtitle={t('sync.deleteCloudData.hint')}
            onPress={deletion.askForConfirmation}
          />
        )}
      </CardGroup>
      <ConfirmDialog {...signOut.dialogProps} />
      <ConfirmDialog {...deletion.dialogProps} />
    </>
  );
}
