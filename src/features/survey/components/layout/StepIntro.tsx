import type {ReactNode} from 'react';
import {Row, ScrollContent, Stack} from '../../../../shared/components/layout';
import {AppText, Card, IconCircle, type IconName} from '../../../../shared/components/ui';

const MAX_WIDTH = 760;

interface StepIntroProps {
  icon: IconName;
  title: string;
  message: string;
  /** The choices that create the step's first item. */
  children: ReactNode;
}

/** The empty state of a step that has a list. */
export function StepIntro({icon, title, message, children}: StepIntroProps) {
  return (
    <ScrollContent maxWidth={MAX_WIDTH}>
      <Row gap="lg">
        <IconCircle icon={icon} tone="brand" size={48} />
        <Stack gap="none" flex={1}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </Stack>
      </Row>
      <Card>
        <Stack gap="lg">{children}</Stack>
      </Card>
    </ScrollContent>
  );
}
