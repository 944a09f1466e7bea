import {formatShortDateTime} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {ApiError} from '../../../services/session';
import {Row, Stack} from '../../../shared/components/layout';
import {
  AppText,
  Banner,
  Button,
  Caption,
  Card,
  Divider,
  Icon,
  IconCircle,
  type IconName,
} from '../../../shared/components/ui';
import {useLayoutSize, useScreenPadding} from '../../../shared/hooks';
import type {Tone} from '../../../theme';
import {useAccount} from '../../auth';
import type {useVerifyChain, VerificationOutcome, Verifier} from '../hooks/useVerifyChain';

const VERIFIER_LABELS: Record<Verifier, string> = {
  device: 'Recomputed on this device',
  server: 'Checked by the server',
};
const STORAGE_ERROR_MESSAGE = 'The seals could not be read from this device. Try again.';

interface HeadlineProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
}

function Headline({icon, tone, title, caption}: HeadlineProps) {
  const Container = useLayoutSize() === 'compact' ? Row : Stack;
  return (
    <Container gap="lg">
      <IconCircle icon={icon} tone={tone} size={64} />
      <Stack gap="none" style={styles.shrinking}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <Caption>{caption}</Caption>
      </Stack>
    </Container>
  );
}

function CheckRow({text, isPassed}: {text: string; isPassed: boolean}) {
  return (
    <Row align="flex-start">
      <Icon
        name={isPassed ? 'checkmark-circle' : 'remove-circle-outline'}
        color={isPassed ? 'success' : 'secondaryText'}
        size={22}
      />
      <AppText color={isPassed ? 'text' : 'secondaryText'} style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  );
}

function Outcome({outcome}: {outcome: VerificationOutcome}) {
  const {isIntact, title, verifier, verifiedAt, breakDetail, passedChecks, skippedChecks} = outcome;
  return (
    <>
      <Headline
        icon={isIntact ? 'shield-checkmark' : 'alert-circle'}
        tone={isIntact ? 'success' : 'danger'}
        title={title}
        caption={`${VERIFIER_LABELS[verifier]}\n${formatShortDateTime(verifiedAt)}`}
      />
      <Divider />
      {passedChecks.map(text => (
        <CheckRow key={text} text={text} isPassed />
      ))}
      {skippedChecks.map(text => (
        <CheckRow key={text} text={text} isPassed={false} />
      ))}
      {breakDetail !== null && (
        <>
          <Banner tone="danger" message={breakDetail} />
          <AppText>
            Tell your compliance lead or administrator. Stay signed in, so that this device keeps
            its own copy of the seals.
          </AppText>
        </>
      )}
    </>
  );
}

interface VerificationCardProps {
  hasSeals: boolean;
  verification: ReturnType<typeof useVerifyChain>;
}

export function VerificationCard({hasSeals, verification}: VerificationCardProps) {
  const canVerifyOnServer = useAccount().user.role !== 'surveyor';
  const padding = useScreenPadding();
  const {data: outcome, error, isPending, mutate: verifyChain} = verification;
  if (!hasSeals) {
    return (
      <Card style={{padding}}>
        <Headline
          icon="shield-outline"
          tone="neutral"
          title="Nothing sealed yet"
          caption="The chain starts when a finalised survey of this property reaches the server."
        />
      </Card>
    );
  }
  return (
    <Card style={{padding}}>
      <Stack gap="lg" aria-live="polite">
        {outcome ? (
          <Outcome outcome={outcome} />
        ) : (
          <Headline
            icon="shield-outline"
            tone="brand"
            title={isPending ? 'Checking' : 'Not checked yet'}
            caption="Recompute this property’s seals to show that nothing has changed. It works offline."
          />
        )}
        {error && (
          <Banner
            tone="danger"
            title="The check did not finish"
            message={error instanceof ApiError ? error.userMessage : STORAGE_ERROR_MESSAGE}
          />
        )}
        <Button
          label="Verify chain"
          icon="refresh"
          isLoading={isPending}
          onPress={() => verifyChain('device')}
        />
      </Stack>
      {canVerifyOnServer && outcome?.verifier === 'device' && (
        <Button
          label="Check on the server"
          icon="cloud-outline"
          variant="secondary"
          onPress={() => verifyChain('server')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
});
