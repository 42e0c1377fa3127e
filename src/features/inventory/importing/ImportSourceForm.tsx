import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

interface ImportSourceFormProps {
  fileAction: Pick<ButtonProps, 'onPress' | 'isLoading'>;
  text: string;
  onChangeText: (text: string) => void;
}

export function ImportSourceForm({ fileAction, text, onChangeText }: ImportSourceFormProps) {
  const { t } = useTranslation('inventory');
  return (
    <>
      <EmptyView
        icon="document-text-outline"
        title={t('import.fileTitle')}
        message={t('import.fileMessage')}
        action={{ ...fileAction, label: t('import.chooseFile'), icon: 'folder-open-outline' }}
      />
      <TextField
        label={t('import.paste')}
        placeholder={t('import.pastePlaceholder')}
        value={text}
        onChangeText={onChangeText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        style={{ height: 140 }}
      />
      <Text variant="caption">{t('import.matching')}</Text>
    </>
  );
}
