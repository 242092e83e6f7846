import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SingleCodeScanner } from '../../components/camera/Scanner';
import { parseSearchTerm } from '../../domain/reportFilters';
import type { StackScreenProps, TabParamList } from '../../routes/paramLists';

/** Reads one barcode and searches all reports for it. */
export function ScanSearchScreen({ navigation, route }: StackScreenProps<'ScanSearch'>): ReactNode {
  const isFocused = useIsFocused();

  function openList(params: TabParamList['Reports']): void {
    navigation.popTo('Tabs', { screen: 'Reports', params });
  }

  // An email link can push a report over this screen, which must then release the camera.
  return (
    isFocused && (
      <SingleCodeScanner
        title="Scan to find reports"
        onScan={(scan) => openList({ filters: { ref: parseSearchTerm(scan.text) } })}
        onTypeInstead={() => openList({ filters: {}, searchFocusKey: route.key })}
        onClose={navigation.goBack}
      />
    )
  );
}
