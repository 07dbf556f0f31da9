import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, Footnote, IconTile, ListRow } from '@/components/common';
import type { PickerSource } from '@/device/FilePicker';
import { t } from '@/i18n';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'photos', icon: Images },
  { source: 'files', icon: FolderOpen },
] as const;

interface SourceSheetProps {
  isVisible: boolean;
  onPick(source: PickerSource): void;
  onDismiss(): void;
}

export function SourceSheet({ isVisible, onPick, onDismiss }: SourceSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={t('assistant.welcome.file')} onDismiss={onDismiss}>
      <View>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            isFlush
            leading={<IconTile icon={icon} size="small" />}
            title={t(`editor.sources.${source}`)}
            onPress={() => {
              onDismiss();
              onPick(source);
            }}
          />
        ))}
      </View>
      <Footnote text={t('assistant.composer.sourceFootnote')} />
    </BottomSheet>
  );
}
