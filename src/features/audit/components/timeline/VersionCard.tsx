import {
  formatActor,
  formatDateTime,
  formatShortHash,
  formatSurveyCounts,
  joinLabelParts,
  type VersionEntry,
} from '@dewmark/domain';
import {Platform, StyleSheet} from 'react-native';
import type {SurveyDetail} from '../../../../services/session';
import {Row, Stack} from '../../../../shared/components/layout';
import {
  AppText,
  Badge,
  Button,
  Caption,
  Card,
  Divider,
  Icon,
} from '../../../../shared/components/ui';
import {useOpenReport} from '../../hooks/useOpenReport';
import {LinkRow} from '../LinkRow';
import {CorrectionReason, ParentLink, SurveyStatusBadge} from '../VersionParts';
import {ChangeList} from './ChangeList';

function VersionBadge({survey: {status, isNewestVersion}}: {survey: SurveyDetail}) {
  if (status !== 'sealed') {
    return <SurveyStatusBadge status={status} />;
  }
  return isNewestVersion ? <Badge label="Current" tone="brand" /> : <Badge label="Superseded" />;
}

function ShortHash({label, hash}: {label: string; hash: string}) {
  return (
    <Row wrap accessible style={styles.shrinking}>
      <Caption>{label}</Caption>
      <AppText variant="caption" style={styles.hash}>
        {formatShortHash(hash)}
      </AppText>
    </Row>
  );
}

function SealHashes({sealHash, prevSealHash}: {sealHash: string; prevSealHash: string | null}) {
  return (
    <Row wrap>
      <ShortHash label="Seal" hash={sealHash} />
      {prevSealHash === null ? (
        <Caption>First seal for this property</Caption>
      ) : (
        <>
          <Icon name="link" size={16} color="secondaryText" />
          <ShortHash label="Previous" hash={prevSealHash} />
        </>
      )}
    </Row>
  );
}

export function VersionCard({entry: {at, survey, changes}}: {entry: VersionEntry<SurveyDetail>}) {
  const openReport = useOpenReport();
  const {id, version, createdBy, record, sealHash, prevSealHash} = survey;
  return (
    <Card>
      <Stack gap="xs">
        <Row wrap justify="space-between">
          <AppText
            role="heading"
            variant="heading">{`Version ${version} ${sealHash === null ? 'finalised' : 'sealed'}`}</AppText>
          <VersionBadge survey={survey} />
        </Row>
        <Caption>{joinLabelParts(formatDateTime(at), formatActor(createdBy))}</Caption>
        <Caption>{formatSurveyCounts(record)}</Caption>
      </Stack>
      <CorrectionReason survey={survey} />
      {changes?.length === 0 && <AppText color="secondaryText">No values were changed.</AppText>}
      {changes !== null && changes.length > 0 && <ChangeList changes={changes} />}
      <LinkRow>
        <Button
          label="View survey"
          accessibilityLabel={`View survey, version ${version}`}
          icon="document-text-outline"
          variant="link"
          onPress={() => openReport(id)}
        />
        <ParentLink survey={survey} />
      </LinkRow>
      {sealHash !== null && (
        <>
          <Divider />
          <SealHashes sealHash={sealHash} prevSealHash={prevSealHash} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
  hash: {fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})},
});
