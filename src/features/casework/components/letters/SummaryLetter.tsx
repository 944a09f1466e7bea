import {
  buildWrittenSummary,
  filterEvents,
  formatDateTime,
  getActiveEvents,
  isMilestoneOpen,
  listSummaryWarnings,
  renderLetterText,
  SUMMARY_METHOD_LABELS,
  type CaseEventOfType,
  type Letter,
} from '@dewmark/domain';
import {useState} from 'react';
import {AppText, Banner} from '../../../../shared/components/ui';
import type {CaseInput} from '../../caseInput';
import {LetterLayout} from './LetterLayout';
import {LetterPage, LetterPreview} from './LetterPreview';
import {SummarySentSheet} from './SummarySentSheet';

function UnsentSummary({input, currentLetter}: {input: CaseInput; currentLetter: Letter}) {
  // A sync or midnight can change `currentLetter` after the tenant has been given a copy.
  const [sharedLetter, setSharedLetter] = useState<Letter | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const letter = sharedLetter ?? currentLetter;
  const text = renderLetterText(letter);
  const warnings = listSummaryWarnings(input);
  return (
    <LetterLayout
      message={{title: letter.title, text}}
      recordAction={{label: 'Record as sent', onPress: () => setIsSheetOpen(true)}}
      onShared={() => setSharedLetter(letter)}>
      {warnings.length > 0 && (
        <Banner tone="warning" title="Check before sending" message={warnings.join('\n')} />
      )}
      <LetterPreview letter={letter} />
      {isSheetOpen && (
        <SummarySentSheet
          input={input}
          issuedText={text}
          initialMethod={sharedLetter ? 'electronic' : 'handedOver'}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </LetterLayout>
  );
}

function SentSummary({title, event}: {title: string; event: CaseEventOfType<'summarySent'>}) {
  const {occurredAt, method, issuedText} = event;
  const copyNote =
    issuedText === null ? 'Dewmark holds no copy of its text.' : 'This is the exact text.';
  return (
    <LetterLayout message={issuedText === null ? null : {title, text: issuedText}}>
      <Banner
        tone="success"
        title={`Sent on ${formatDateTime(occurredAt)}`}
        message={`${SUMMARY_METHOD_LABELS[method]}. ${copyNote}`}
      />
      {issuedText !== null && (
        <LetterPage>
          <AppText selectable>{issuedText}</AppText>
        </LetterPage>
      )}
    </LetterLayout>
  );
}

/** Shows the summary to send, or the last one that was sent if none is due. */
export function SummaryLetter({input}: {input: CaseInput}) {
  const letter = buildWrittenSummary(input);
  if (!letter) {
    return null;
  }
  const sentEvent = filterEvents(getActiveEvents(input.events), 'summarySent').at(-1);
  const isDue = input.caseRecord.milestones
    .filter(isMilestoneOpen)
    .some(({kind}) => kind === 'summary');
  return sentEvent && !isDue ? (
    <SentSummary title={letter.title} event={sentEvent} />
  ) : (
    <UnsentSummary input={input} currentLetter={letter} />
  );
}
