import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import type { PartImport } from '@/hooks/editor/usePartImport';
import { t } from '@/i18n';
import { getErrorMessage } from '@/i18n/getErrorMessage';

const MAX_LISTED_ERROR_COUNT = 3;

export function DeniedAccessNotice({ partImport }: { partImport: PartImport }): ReactElement | null {
  const { deniedSource, pickParts, openSettings } = partImport;
  if (!deniedSource) return null;
  return (
    <Notice
      tone="warning"
      icon={deniedSource === 'camera' ? CameraOff : ImageOff}
      title={t(`editor.denied.${deniedSource}`)}
      message={t('editor.denied.message')}
      actions={[
        { label: t('editor.denied.chooseFile'), onPress: () => pickParts('files') },
        { label: t('common.openSettings'), onPress: openSettings },
      ]}
    />
  );
}

export function RefusedFilesNotice({ errors, onDismiss }: { errors: Error[]; onDismiss(): void }): ReactElement {
  const lines = errors.slice(0, MAX_LISTED_ERROR_COUNT).map(getErrorMessage);
  if (errors.length > lines.length) lines.push(t('editor.moreRefused', { count: errors.length - lines.length }));
  return (
    <Notice
      tone="error"
      title={t('editor.refused', { count: errors.length })}
      message={lines.join('\n')}
      actions={[{ label: t('common.dismiss'), onPress: onDismiss }]}
    />
  );
}
