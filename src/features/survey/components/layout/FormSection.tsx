import type {ReactNode} from 'react';
import {FocusOrderProvider, Row, Stack} from '../../../../shared/components/layout';
import {AppText, Divider} from '../../../../shared/components/ui';

interface FormSectionProps {
  title: string;
  leading?: ReactNode;
  /** Icon buttons at the end of the title row. */
  actions: ReactNode;
  children: ReactNode;
}

/** One of several repeated groups of fields in a card. The keyboard's Next key stays inside it. */
export function FormSection({title, leading, actions, children}: FormSectionProps) {
  return (
    <Stack role="group" aria-label={title} gap="none">
      <Divider />
      <Row justify="space-between">
        <Row flex={1}>
          {leading}
          <Stack flex={1}>
            <AppText role="heading" variant="bodyStrong">
              {title}
            </AppText>
          </Stack>
        </Row>
        <Row gap="none">{actions}</Row>
      </Row>
      <Stack>
        <FocusOrderProvider>{children}</FocusOrderProvider>
      </Stack>
    </Stack>
  );
}
