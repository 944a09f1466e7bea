import {buildNotice, LETTER_TYPE_LABELS, renderLetterText} from '@dewmark/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {EmptyState, useShowToast} from '../../../../shared/components/ui';
import {useGuardedSave, useSession, useShowError} from '../../../../shared/hooks';
import type {CaseInput} from '../../caseInput';
import {LetterLayout} from './LetterLayout';
import {LetterPreview} from './LetterPreview';
import {NoticeFields, type NoticeFieldsProps} from './NoticeFields';

/** A letter that completes no milestone, so it is recorded in the contact log. */
export function NoticeLetter({input, ...fieldProps}: NoticeFieldsProps & {input: CaseInput}) {
  const {cases} = useSession();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const {type, options} = fieldProps;
  const letter = buildNotice(type, input, options);
  const {startSave, isSubmitted} = useGuardedSave(
    (note: string) =>
      cases.recordEvents(input.caseRecord.id, [
        {type: 'contactLogged', method: 'letter', result: 'messageLeft', note, photo: null},
      ]),
    {
      onSuccess() {
        showToast({message: 'Saved to the contact log'});
        navigation.dispatch(StackActions.pop());
      },
      onError: showError,
    },
  );
  return (
    <LetterLayout
      message={letter && {title: letter.title, text: renderLetterText(letter)}}
      recordAction={{
        label: 'Log as sent',
        isLoading: isSubmitted,
        onPress: () => startSave(`${LETTER_TYPE_LABELS[type]} letter sent`),
      }}>
      <NoticeFields {...fieldProps} />
      {letter ? (
        <LetterPreview letter={letter} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="Answer above to see the letter"
          message="The letter has to state your decision."
        />
      )}
    </LetterLayout>
  );
}
