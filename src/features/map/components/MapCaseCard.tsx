import {getMilestoneListBadge, splitAddress} from '@dewmark/domain';
import type {CaseRow} from '../../../services/session';
import {Row, Stack} from '../../../shared/components/layout';
import {
  AppText,
  Badge,
  Caption,
  MilestoneBadge,
  SelectableCard,
} from '../../../shared/components/ui';
import {useNow} from '../../../shared/hooks';
import {useAccount} from '../../auth';
import {hasPin} from '../casePins';
import {PIN_APPEARANCES} from '../pinAppearance';

interface MapCaseCardProps {
  caseRow: CaseRow;
  onOpenCase(caseId: string): void;
}

export function MapCaseCard({caseRow, onOpenCase}: MapCaseCardProps) {
  const now = useNow();
  const {bankHolidays} = useAccount().organisation;
  const {id, address, nextMilestone} = caseRow;
  const {firstLine, locality} = splitAddress(address);
  return (
    <SelectableCard onPress={() => onOpenCase(id)}>
      <Stack gap="xs">
        <Stack gap="none">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {firstLine}
          </AppText>
          {locality !== '' && <Caption numberOfLines={1}>{locality}</Caption>}
        </Stack>
        <Row wrap>
          {nextMilestone ? (
            <MilestoneBadge
              kind={nextMilestone.kind}
              badge={getMilestoneListBadge(nextMilestone, now, bankHolidays)}
            />
          ) : (
            <Badge label={PIN_APPEARANCES.notRequired.label} />
          )}
          {!hasPin(caseRow) && <Badge label="No pin" icon="location-outline" />}
        </Row>
      </Stack>
    </SelectableCard>
  );
}
