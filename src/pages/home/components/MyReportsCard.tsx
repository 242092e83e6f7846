import { useNavigation } from '@react-navigation/native';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { IconWell } from '../../../components/IconWell';
import { ListRow } from '../../../components/ListRow';
import { formatRecentTime } from '../../../domain/dates';
import { NO_FILTERS } from '../../../domain/reportFilters';
import { useReportList } from '../../../hooks/useReportList';

export function MyReportsCard(): ReactNode {
  const navigation = useNavigation();
  const [latest] = useReportList(NO_FILTERS).reports;
  return (
    <Card isList>
      <ListRow
        leading={<IconWell icon={DocumentText} />}
        title="My reports"
        subtitle={
          latest
            ? `Last: ${latest.moduleName}, ${formatRecentTime(latest.reportedAt)}`
            : 'Everything that you report'
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'MyReports' })}
      />
    </Card>
  );
}
