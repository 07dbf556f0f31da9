import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, ListRow } from '@/components/common';
import type { CategoryWithCount } from '@/db/repositories/categoryRepository';
import { t } from '@/i18n';
import { spacing } from '@/theme';

import { CategoryTile } from './CategoryTile';

interface CategoryRowProps {
  category: CategoryWithCount;
  onEdit(): void;
  onDelete(): void;
}

export function CategoryRow({
  category: { name, color, recordCount },
  onEdit,
  onDelete,
}: CategoryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={name}
          subtitle={t('library.recordCount', { count: recordCount })}
          leading={<CategoryTile color={color} />}
          trailing={<Icon icon={Pencil} color="onSurfaceVariant" />}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon={Trash}
        color="onSurfaceVariant"
        label={t('categories.deleteLabel', { name })}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: { flex: 1 },
});
