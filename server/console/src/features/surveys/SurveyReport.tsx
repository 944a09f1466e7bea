import {
  type DescribedItem,
  type DescribedSection,
  describeSurvey,
  getFullItemTitle,
  joinLabelParts,
  type SurveyRecord,
  type SurveySectionId,
} from '@dewmark/domain';
import {Badge, Card, Row} from '@/ui';
import {FieldList} from './FieldList';
import {PhotoGrid} from './PhotoGrid';
import styles from './Report.module.css';

/** A reviewer reads the findings before the measurements behind them. */
const FINDING_SECTION_IDS: SurveySectionId[] = ['conclusion', 'works', 'photos'];

function ReportItem({item}: {item: DescribedItem}) {
  const title = getFullItemTitle(item);
  return (
    <div className={styles.item}>
      {(title || item.status) && (
        <Row justify="space-between">
          {title && <h3>{title}</h3>}
          {item.status && <Badge tone={item.status.tone}>{item.status.label}</Badge>}
        </Row>
      )}
      {item.fields.length > 0 && <FieldList fields={item.fields} />}
    </div>
  );
}

function listTitledPhotos({items}: DescribedSection, {photos}: SurveyRecord) {
  const titles = new Map(
    items.map(item => [item.key, joinLabelParts(item.title, item.parentTitle)]),
  );
  return photos.map(photo => ({photo, title: titles.get(photo.id) ?? ''}));
}

export function SurveyReport({survey}: {survey: SurveyRecord}) {
  const sections = describeSurvey(survey);
  const findings = sections.filter(({id}) => FINDING_SECTION_IDS.includes(id));
  const measurements = sections.filter(section => !findings.includes(section));

  return [...findings, ...measurements].map(section => (
    <Card key={section.id} title={section.title} description={section.note}>
      {section.id === 'photos' ? (
        <PhotoGrid photos={listTitledPhotos(section, survey)} />
      ) : (
        section.items.map(item => <ReportItem key={item.key} item={item} />)
      )}
    </Card>
  ));
}
