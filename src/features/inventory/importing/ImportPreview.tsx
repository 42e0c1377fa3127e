import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportedRow, ImportResult, RowError } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import { FormError } from '@/components/FormFields';
import { ListRow } from '@/components/ListRow';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/joinDetails';
import { formatNumber } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { formatStock, formatUnitCost } from '../units';

const ACTIONS = ['create', 'update', 'unchanged'] as const;

function ErrorRow({ error }: { error: RowError }) {
  const { t } = useTranslation('inventory');
  return (
    <View className="gap-px px-3.5 py-2.5">
      <Text variant="label" color="danger">
        {t('import.row', { row: error.row })}
      </Text>
      <Text variant="caption" color="text">
        {error.message}
      </Text>
    </View>
  );
}

function PreviewRow({ row }: { row: ImportedRow }) {
  const { t } = useTranslation('inventory');
  const { formatCurrency } = useVenueFormat();
  const { unit, openingStock } = row;
  const details = [
    row.par > 0 && t('par', { quantity: formatStock(row.par, unit) }),
    row.costPerUnit > 0 && formatUnitCost(formatCurrency(row.costPerUnit, 'unitCost'), unit),
    row.area,
    row.supplier,
  ];
  return (
    <ListRow
      title={row.name}
      titleAccessory={row.costPerUnit === 0 && <Badge tone="warning" label={t('import.noCost')} />}
      subtitle={joinDetails(...details)}
      value={openingStock === null ? undefined : formatStock(openingStock, unit)}
      valueCaption={t('import.openingStock')}
    />
  );
}

export function ImportPreview({ preview }: { preview: ImportResult }) {
  const { t } = useTranslation('inventory');
  const { rows, rowErrors, ignoredColumns, sheetName, ignoredSheets } = preview;

  return (
    <CardList<ImportedRow | RowError>
      header={
        <>
          {rowErrors.length > 0 ? (
            <FormError message={t('import.problems', { count: rowErrors.length })} />
          ) : (
            <>
              <View className="flex-row flex-wrap gap-3">
                <StatTile
                  label={t('import.actions.create')}
                  value={formatNumber(preview.createdCount)}
                />
                <StatTile
                  label={t('import.actions.update')}
                  value={formatNumber(preview.updatedCount)}
                />
              </View>
              {ignoredColumns.length > 0 && (
                <Banner
                  isInline
                  message={t('import.ignoredColumns', { names: ignoredColumns.join(', ') })}
                />
              )}
            </>
          )}
          {ignoredSheets.length > 0 && (
            <Banner
              isInline
              message={t('import.ignoredSheets', { sheetName, names: ignoredSheets.join(', ') })}
            />
          )}
        </>
      }
      sections={[
        { title: t('import.toFix'), items: rowErrors },
        ...ACTIONS.map((action) => ({
          title: t(`import.actions.${action}`),
          items: rows.filter((row) => row.action === action),
        })),
      ]}
      getKey={({ row }) => String(row)}
      renderItem={(entry) =>
        'message' in entry ? <ErrorRow error={entry} /> : <PreviewRow row={entry} />
      }
    />
  );
}
