import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollContent} from '../../../../shared/components/layout';
import {Card, LimitedTextScale} from '../../../../shared/components/ui';
import {useLayoutSize, useScreenPadding} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';

const DEFAULT_RESULT_FLEX = 0.6;

export interface StepDetail {
  /** Identifies the item. Another key resets the form's state and scroll position. */
  key: string;
  form: ReactNode;
  /** The live figures, which stay in view at every window size. */
  resultSummary?: ReactNode;
  /** The drawing and explanation: under the summary in a wide window, and else under the form. */
  resultDetails: ReactNode;
  /** The width of the result column relative to the form's. */
  resultFlex?: number;
}

interface StepLayoutProps {
  list: ReactNode;
  detail: StepDetail | null;
}

/**
 * List, form and result in three columns, two or one, where the form covers the list. The form has
 * the same position in the tree at every size, so it keeps its state when the window rotates.
 */
export function StepLayout({list, detail}: StepLayoutProps) {
  const size = useLayoutSize();
  const isWide = size === 'wide';
  const isListCovered = size === 'compact' && detail !== null;
  const resultSummary = <LimitedTextScale>{detail?.resultSummary}</LimitedTextScale>;
  const paddingHorizontal = useScreenPadding() - SPACING.sm;
  return (
    <View style={[styles.columns, {paddingHorizontal}]}>
      <View
        aria-hidden={isListCovered}
        style={isListCovered ? styles.coveredList : listStyles[size]}>
        {list}
      </View>
      {detail && (
        <View key={detail.key} style={styles.form}>
          {!isWide && detail.resultSummary && (
            <Card style={size === 'compact' ? styles.summaryBar : styles.summaryCard}>
              {resultSummary}
            </Card>
          )}
          <ScrollContent contentContainerStyle={COLUMN_PADDING}>
            {detail.form}
            {!isWide && <Card>{detail.resultDetails}</Card>}
          </ScrollContent>
        </View>
      )}
      {detail && isWide && (
        <View style={{flex: detail.resultFlex ?? DEFAULT_RESULT_FLEX}}>
          <ScrollContent contentContainerStyle={COLUMN_PADDING}>
            <Card style={styles.result}>
              {resultSummary}
              {detail.resultDetails}
            </Card>
          </ScrollContent>
        </View>
      )}
    </View>
  );
}

/** Each column holds half of the gap beside it, where its scroll indicator is drawn. */
export const COLUMN_PADDING = {
  paddingHorizontal: SPACING.sm,
  paddingTop: SPACING.lg,
  paddingBottom: SPACING.lg,
};

const listStyles = StyleSheet.create({
  compact: {flex: 1},
  medium: {width: '36%'},
  wide: {width: '25%'},
});

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  form: {flex: 1},
  result: {gap: SPACING.lg},
  // Still laid out, so that it keeps its scroll position.
  coveredList: {position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none'},
  summaryBar: {
    marginHorizontal: -SPACING.sm,
    paddingVertical: SPACING.sm,
    borderWidth: 0,
    borderBottomWidth: 1,
    borderRadius: 0,
  },
  summaryCard: {
    zIndex: 1,
    marginTop: SPACING.lg,
    marginBottom: -SPACING.sm,
    marginHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
