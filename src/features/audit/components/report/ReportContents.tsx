import {ScrollView} from 'react-native';
import {Chip} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {Card} from '../../../../shared/components/ui';
import {useLayoutSize} from '../../../../shared/hooks';
import type {ReportRow} from '../../reportRows';

interface ReportContentsProps {
  rows: readonly ReportRow[];
  onSelectRow(index: number): void;
}

export function ReportContents({rows, onSelectRow}: ReportContentsProps) {
  const isCompact = useLayoutSize() === 'compact';
  const chips = rows.flatMap((row, index) =>
    'title' in row ? (
      <Chip
        key={row.id}
        isPill
        label={row.title}
        accessibilityLabel={`Go to ${row.title}`}
        onPress={() => onSelectRow(index)}
      />
    ) : (
      []
    ),
  );
  return isCompact ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row>{chips}</Row>
    </ScrollView>
  ) : (
    <Card title="Contents">
      <Row wrap>{chips}</Row>
    </Card>
  );
}
