import type {ReadingKind} from '../../draft/surveyItems';
import type {StepDetail} from '../layout/StepLayout';
import {CondensationDetails, CondensationSummary} from './CondensationResult';
import {MoistureForm} from './MoistureForm';
import {MoistureDetails, MoistureSummary} from './MoistureResult';
import {ReadingForm} from './ReadingForm';

const COMPONENTS = {
  reading: {Form: ReadingForm, Summary: CondensationSummary, Details: CondensationDetails},
  moistureReading: {Form: MoistureForm, Summary: MoistureSummary, Details: MoistureDetails},
};

export function getReadingDetail(kind: ReadingKind, readingId: string): StepDetail {
  const {Form, Summary, Details} = COMPONENTS[kind];
  return {
    key: readingId,
    form: <Form readingId={readingId} />,
    resultSummary: <Summary readingId={readingId} />,
    resultDetails: <Details readingId={readingId} />,
    resultFlex: 0.92,
  };
}
