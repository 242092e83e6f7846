import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Field, FieldValue } from '../../../api/generatedApi';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider, Row } from '../../../components/Layout';
import { ReferenceText } from '../../../components/ReferenceText';
import { describeLabelValues } from '../../../domain/barcode/labelValues';
import { formatDate, parseCalendarDate } from '../../../domain/dates';
import { formatNumber } from '../../../domain/numbers';
import type { LocalReport, ReportContent } from '../../../domain/report';
import { getDecimalSeparator } from '../../../services/deviceLocale';

/** A longer value is prose, which is hard to read in bold. */
const MAX_BOLD_LENGTH = 40;

function formatValue(field: Field, value: FieldValue): string {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (typeof value === 'number') {
    return formatNumber(value, getDecimalSeparator());
  }
  return field.kind === 'date' ? formatDate(parseCalendarDate(String(value))) : String(value);
}

function listRows(
  { fields, removedFieldIds }: LocalReport,
  { reference, labelValues, values }: ReportContent,
): { name: string; text: string }[] {
  const rows = [
    { name: 'Reference', text: reference ?? 'None' },
    ...describeLabelValues(labelValues).filter(({ text }) => text !== reference),
  ];
  for (const field of fields) {
    const value = values[field.id];
    if (value !== undefined && field.kind !== 'photos') {
      const name = removedFieldIds.includes(field.id)
        ? `${field.label} (removed field)`
        : field.label;
      rows.push({ name, text: formatValue(field, value) });
    }
  }
  return rows;
}

/** Shows `content` under the field definitions of the report's module version. */
export function ValuesCard({
  report,
  content,
}: {
  report: LocalReport;
  content: ReportContent;
}): ReactNode {
  return (
    <Card isList>
      {listRows(report, content).map(({ name, text }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row accessible style={styles.row}>
            <AppText tone="secondary">{name}</AppText>
            <AppText variant={text.length > MAX_BOLD_LENGTH ? 'body' : 'bodyStrong'} selectable>
              <ReferenceText reference={text} />
            </AppText>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2, paddingVertical: 11 },
});
