import {type ActivityEntry} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Badge, Banner, Caption, Card} from '../../../../shared/components/ui';
import {PhotoStrip} from '../../../capture';
import {ChangeList} from './ChangeList';

export function ActivityDetails({caseId, entry}: {caseId: string; entry: ActivityEntry}) {
  const {title, byline, detail, flags = [], changes = [], photo, voidNote} = entry;
  const isVoided = voidNote !== undefined;
  const color = isVoided ? 'secondaryText' : 'text';
  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Row wrap>
          <AppText
            variant="bodyStrong"
            color={color}
            style={[styles.title, isVoided && styles.struck]}>
            {title}
          </AppText>
          {flags.map(flag => (
            <Badge key={flag.label} {...flag} />
          ))}
        </Row>
        <Caption>{byline}</Caption>
      </Stack>
      {detail ? <AppText color={color}>{detail}</AppText> : null}
      {photo && <PhotoStrip caseId={caseId} photos={[photo]} />}
      {changes.length > 0 && (
        <Card>
          <ChangeList changes={changes} />
        </Card>
      )}
      {isVoided && <Banner tone="neutral" icon="ban-outline" message={voidNote} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: {flexShrink: 1},
  struck: {textDecorationLine: 'line-through'},
});
