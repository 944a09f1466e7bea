import {StyleSheet, View} from 'react-native';
import {TabScreen} from '../../../shared/components/layout';
import {EmptyState} from '../../../shared/components/ui';
import {createThemedStyles, LIST_PANE_WIDTH} from '../../../theme';
import {CaseLoader} from '../../casework';
import {CaseDetailView} from '../components/detail/CaseDetailView';
import {CaseList} from '../components/list/CaseList';
import {CaseListHeader} from '../components/list/CaseListHeader';
import {useCaseList} from '../hooks/useCaseList';
import {useCaseSelection, type CasesScreenProps} from '../hooks/useCaseSelection';

export function CasesScreen(screenProps: CasesScreenProps) {
  const styles = useStyles();
  const list = useCaseList();
  const {isWide, selectedCaseId, openCase, openDefaultCase} = useCaseSelection(
    screenProps,
    list.rows?.[0]?.id,
  );
  return (
    <TabScreen>
      <View style={styles.panes}>
        <View style={isWide ? styles.listPane : styles.mainPane}>
          <CaseListHeader list={list} />
          <CaseList list={list} selectedCaseId={selectedCaseId} onOpenCase={openCase} />
        </View>
        {isWide && (
          <View style={styles.mainPane} onTouchStart={openDefaultCase}>
            {selectedCaseId ? (
              <CaseLoader key={selectedCaseId} caseId={selectedCaseId}>
                {caseDetail => <CaseDetailView caseDetail={caseDetail} />}
              </CaseLoader>
            ) : (
              <EmptyState
                icon="home-outline"
                tone="neutral"
                title="No case selected"
                message="Its deadlines and surveys will appear here."
              />
            )}
          </View>
        )}
      </View>
    </TabScreen>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row'},
    listPane: {width: LIST_PANE_WIDTH, borderRightWidth: 1, borderRightColor: colors.border},
    mainPane: {flex: 1},
  }),
);
