import type {Letter, LetterSection} from '@dewmark/domain';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Caption, Card, Divider} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';

export function LetterPage({children}: {children: ReactNode}) {
  const isCompact = useLayoutSize() === 'compact';
  return <Card style={[styles.page, !isCompact && styles.widePage]}>{children}</Card>;
}

function Paragraphs({paragraphs}: {paragraphs: string[]}) {
  return paragraphs.map((paragraph, index) => <AppText key={index}>{paragraph}</AppText>);
}

function Section({heading, paragraphs, items}: LetterSection) {
  return (
    <Stack gap="sm">
      <AppText role="heading" variant="bodyStrong" color="brand">
        {heading}
      </AppText>
      <Paragraphs paragraphs={paragraphs} />
      {items.map((item, index) => (
        <Row key={index} align="flex-start">
          <AppText aria-hidden color="brand">
            •
          </AppText>
          <AppText style={styles.item}>{item}</AppText>
        </Row>
      ))}
    </Stack>
  );
}

export function LetterPreview({letter}: {letter: Letter}) {
  return (
    <LetterPage>
      <Stack gap="xs">
        <AppText variant="title" color="brand">
          {letter.senderName}
        </AppText>
        <Caption>{`${letter.date}\n${letter.reference}`}</Caption>
      </Stack>
      <Divider />
      <AppText>{letter.recipientLines.join('\n')}</AppText>
      <AppText role="heading" variant="heading">
        {letter.title}
      </AppText>
      <Paragraphs paragraphs={[letter.salutation, ...letter.paragraphs]} />
      {letter.sections.map(section => (
        <Section key={section.heading} {...section} />
      ))}
      <AppText>{letter.closingLines.join('\n')}</AppText>
    </LetterPage>
  );
}

const styles = StyleSheet.create({
  page: {gap: SPACING.lg},
  widePage: {padding: 40},
  item: {flex: 1},
});
