import {getKeys, PROPERTY_CHECK_LABELS} from '@dewmark/domain';
import {ScrollContent, TwoColumns} from '../../../../shared/components/layout';
import {Banner, Card} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import {useDraft} from '../../hooks/useDraft';
import {CorrectionBanner} from '../wizard/CorrectionBanner';
import {DiscardDraftButton} from '../wizard/DiscardDraftButton';
import {ContextForm} from './ContextForm';
import {PropertyCheckForm} from './PropertyCheckForm';

export function PropertyStep() {
  const isWide = useLayoutSize() === 'wide';
  const isRevisit = useDraft(({record}) => record.previousSurveyId !== null && !record.parentId);
  return (
    <ScrollContent>
      <CorrectionBanner />
      {isRevisit && (
        <Banner
          tone="info"
          icon="time-outline"
          message="The property, rooms and fabric come from the last survey. Check that they still apply."
        />
      )}
      <TwoColumns
        leftFlex={isWide ? 1.4 : 1}
        left={<ContextForm />}
        right={
          <Card title="Exterior and services" subtitle="Optional. Defects become suggested works.">
            {getKeys(PROPERTY_CHECK_LABELS).map(checkId => (
              <PropertyCheckForm key={checkId} checkId={checkId} />
            ))}
          </Card>
        }
      />
      <DiscardDraftButton />
    </ScrollContent>
  );
}
