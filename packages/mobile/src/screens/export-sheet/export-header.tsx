import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/segmented-control';
import { SheetTitle } from '../../components/sheet-title';
import { EXPORT_FORMATS, type ExportFormat } from '../../stores/export-form-store';

interface ExportHeaderProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function ExportHeader({ format, onChange }: ExportHeaderProps): ReactElement {
  const { t } = useTranslation('export');
  return (
    <View className="flex-row items-center justify-between gap-3">
      <SheetTitle title={t('title')} />
      <SegmentedControl
        label={t('format')}
        helpText={t('formatHelp')}
        options={EXPORT_FORMATS.map((value) => ({ value, label: t(`formats.${value}`) }))}
        value={format}
        onChange={onChange}
        className="w-[150px]"
      />
    </View>
  );
}
