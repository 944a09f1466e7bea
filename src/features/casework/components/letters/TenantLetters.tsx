import {
  EMPTY_NOTICE_OPTIONS,
  LETTER_TYPE_LABELS,
  listApplicableLetterTypes,
  splitAddress,
  type LetterType,
} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {CaseDetail} from '../../../../services/session';
import {Chip, DiscardChangesGuard} from '../../../../shared/components/form';
import {Row, ScreenHeader} from '../../../../shared/components/layout';
import {EmptyState} from '../../../../shared/components/ui';
import {createThemedStyles, SPACING} from '../../../../theme';
import {useCaseInput} from '../../hooks/useCaseInput';
import {NoticeLetter} from './NoticeLetter';
import {SummaryLetter} from './SummaryLetter';

export function LettersHeader({subtitle}: {subtitle?: string}) {
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title="Letters to the tenant"
      subtitle={subtitle}
      onNavigateBack={navigation.goBack}
    />
  );
}

export function TenantLetters({caseDetail}: {caseDetail: CaseDetail}) {
  const styles = useStyles();
  const input = useCaseInput(caseDetail);
  const [chosenType, setChosenType] = useState<LetterType>('summary');
  const [options, setOptions] = useState(EMPTY_NOTICE_OPTIONS);
  const letterTypes = listApplicableLetterTypes(input);
  const selectedType = letterTypes.includes(chosenType) ? chosenType : letterTypes[0];
  return (
    <>
      <LettersHeader subtitle={splitAddress(caseDetail.address).firstLine} />
      {letterTypes.length > 1 && (
        <Row wrap justify="center" role="radiogroup" aria-label="Letter" style={styles.typeBar}>
          {letterTypes.map(type => (
            <Chip
              key={type}
              isPill
              role="radio"
              label={LETTER_TYPE_LABELS[type]}
              isSelected={type === selectedType}
              onPress={() => setChosenType(type)}
            />
          ))}
        </Row>
      )}
      {selectedType === undefined && (
        <EmptyState
          icon="document-text-outline"
          title="No letters yet"
          message="Record the investigation, and its written summary will appear here."
        />
      )}
      {selectedType === 'summary' && <SummaryLetter input={input} />}
      {selectedType !== undefined && selectedType !== 'summary' && (
        <NoticeLetter
          key={selectedType}
          type={selectedType}
          input={input}
          options={options}
          onChange={setOptions}
        />
      )}
      <DiscardChangesGuard hasChanges={options.additionalAdvice !== '' || options.reason !== ''} />
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    typeBar: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      backgroundColor: colors.surface,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
  }),
);
