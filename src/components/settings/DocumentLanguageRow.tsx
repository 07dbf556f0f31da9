import Languages from 'lucide-react-native/icons/languages';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, Button, ChoiceRow, ConfirmDialog, ListRow, Text } from '@/components/common';
import { RECOGNITION_SCRIPTS } from '@/device/TextRecognizer';
import { useDocumentLanguage } from '@/hooks/settings/useDocumentLanguage';
import { t } from '@/i18n';

export function DocumentLanguageRow(): ReactElement {
  const { script, canReindex, selectScript, reindex, offerDialogProps } = useDocumentLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('settings.language.title');

  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        subtitle={script && t(`settings.language.scripts.${script}.name`)}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet isVisible={isSheetVisible} title={title} onDismiss={() => setIsSheetVisible(false)}>
        <Text color="onSurfaceVariant">{t('settings.language.explanation')}</Text>
        <View role="radiogroup" aria-label={title}>
          {RECOGNITION_SCRIPTS.map((option) => (
            <ChoiceRow
              key={option}
              role="radio"
              title={t(`settings.language.scripts.${option}.name`)}
              subtitle={t(`settings.language.scripts.${option}.detail`)}
              isSelected={option === script}
              onPress={() => {
                setIsSheetVisible(false);
                selectScript(option);
              }}
            />
          ))}
        </View>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('settings.language.limits')}
        </Text>
        {canReindex && (
          <Button
            variant="tonal"
            icon={ScanText}
            label={t('settings.language.reindex')}
            onPress={() => {
              setIsSheetVisible(false);
              reindex();
            }}
          />
        )}
      </BottomSheet>
      <ConfirmDialog {...offerDialogProps} />
    </>
  );
}
