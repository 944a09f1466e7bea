import {getFocusedRouteNameFromRoute, useNavigationState} from '@react-navigation/native';
import {useEffect} from 'react';
import type {StackScreenProps} from '../../../app/navigation/types';
import {Screen, ScreenHeader} from '../../../shared/components/layout';
import {useCase, useLayoutSize} from '../../../shared/hooks';
import {CaseLoader} from '../../casework';
import {CaseDetailView} from '../components/detail/CaseDetailView';
import {ViewAuditButton} from '../components/detail/ViewAuditButton';

function useIsOnlyScreenAboveCasesTab(): boolean {
  return useNavigationState(
    ({routes: [tabsRoute, ...stackedRoutes]}) =>
      tabsRoute !== undefined &&
      stackedRoutes.length === 1 &&
      (getFocusedRouteNameFromRoute(tabsRoute) ?? 'Cases') === 'Cases',
  );
}

export function CaseDetailScreen({navigation, route}: StackScreenProps<'CaseDetail'>) {
  const {caseId} = route.params;
  const layoutSize = useLayoutSize();
  const isOnDevice = Boolean(useCase(caseId).data);
  const shouldShowBesideList = useIsOnlyScreenAboveCasesTab() && layoutSize === 'wide';

  useEffect(() => {
    if (shouldShowBesideList) {
      navigation.popTo('Tabs', {screen: 'Cases', params: {caseId}});
    }
  }, [shouldShowBesideList, navigation, caseId]);

  return (
    <Screen>
      <ScreenHeader title="Case detail" onNavigateBack={navigation.goBack}>
        {layoutSize === 'compact' && isOnDevice && (
          <ViewAuditButton caseId={caseId} variant="link" />
        )}
      </ScreenHeader>
      <CaseLoader key={caseId} caseId={caseId}>
        {caseDetail => <CaseDetailView caseDetail={caseDetail} />}
      </CaseLoader>
    </Screen>
  );
}
