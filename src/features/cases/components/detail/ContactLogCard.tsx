import {
  CASE_EVENT_ACTION_LABELS,
  compareInstants,
  describeCaseEvent,
  filterEvents,
  formatShortDateTime,
  getActiveEvents,
  getEventPhoto,
  type CaseEventRecord,
} from '@dewmark/domain';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Button, Card, DividedList, ListRow} from '../../../../shared/components/ui';
import {SPACING} from '../../../../theme';
import {PhotoStrip} from '../../../capture';
import type {CaseInput} from '../../../casework';
import type {CaseSectionProps} from '../../hooks/useCaseActions';

const COLLAPSED_ENTRY_COUNT = 3;

function ContactEntry({event, input}: {event: CaseEventRecord; input: CaseInput}) {
  const {title, detail} = describeCaseEvent(event, input.events);
  const photo = getEventPhoto(event);
  return (
    <Stack gap="sm">
      <ListRow
        title={title}
        subtitle={`${formatShortDateTime(event.occurredAt)}\n${detail}`.trim()}
      />
      {photo && <PhotoStrip caseId={input.caseRecord.id} photos={[photo]} />}
    </Stack>
  );
}

export function ContactLogCard({input, actions}: CaseSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const events = filterEvents(
    getActiveEvents(input.events),
    'accessAttempted',
    'contactLogged',
    'accommodationOffered',
    'inspectionRequested',
    'materialChangeReported',
  ).sort((first, second) => compareInstants(second.occurredAt, first.occurredAt));
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <Card title="Contact and access">
      <Stack gap="none">
        <DividedList>
          {events.length === 0 && (
            <AppText color="secondaryText">Log each call and visit as evidence.</AppText>
          )}
          {visibleEvents.map(event => (
            <ContactEntry key={event.id} event={event} input={input} />
          ))}
        </DividedList>
        <Row wrap justify="space-between" style={styles.links}>
          <Button
            label={CASE_EVENT_ACTION_LABELS.contactLogged}
            icon="add"
            variant="link"
            onPress={() => actions.openEventForm('contactLogged')}
          />
          {visibleEvents.length < events.length && (
            <Button
              label={`Show all ${events.length}`}
              variant="link"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: {marginBottom: -SPACING.md},
});
