import {ScrollContent, TwoColumns} from '../../../../shared/components/layout';
import {selectElementRows} from '../fabric/elementRows';
import {selectHazardRows} from '../hazards/hazardRows';
import {selectReadingRows} from '../readings/readingRows';
import {selectRoomRows} from '../rooms/roomRows';
import {CorrectionBanner} from '../wizard/CorrectionBanner';
import {DiscardDraftButton} from '../wizard/DiscardDraftButton';
import {MissingItemsCard} from './MissingItemsCard';
import {PropertySummaryCard} from './PropertySummaryCard';
import {RecoveryNotice} from './RecoveryNotice';
import {StepSummaryCard} from './StepSummaryCard';

export function ReviewStep() {
  return (
    <ScrollContent>
      <RecoveryNotice />
      <CorrectionBanner />
      <TwoColumns
        left={
          <>
            <MissingItemsCard />
            <StepSummaryCard step="hazards" selectRows={selectHazardRows} />
            <PropertySummaryCard />
          </>
        }
        right={
          <>
            <StepSummaryCard step="readings" selectRows={selectReadingRows} />
            <StepSummaryCard step="rooms" selectRows={selectRoomRows} />
            <StepSummaryCard step="fabric" selectRows={selectElementRows} />
          </>
        }
      />
      <DiscardDraftButton />
    </ScrollContent>
  );
}
