import type {Letter} from '@dewmark/domain';
import {Caption} from '@/ui';
import styles from './LetterPreview.module.css';

function renderParagraphs(paragraphs: string[]) {
  return paragraphs.map((paragraph, index) => <p key={index}>{paragraph}</p>);
}

export function LetterPreview({letter}: {letter: Letter}) {
  return (
    <article className={styles.letter} aria-label="Letter">
      <div>
        <strong className={styles.sender}>{letter.senderName}</strong>
        <Caption>{letter.date}</Caption>
        <Caption>{letter.reference}</Caption>
      </div>
      <p>{letter.recipientLines.join('\n')}</p>
      <h3 className={styles.title}>{letter.title}</h3>
      {renderParagraphs([letter.salutation, ...letter.paragraphs])}
      {letter.sections.map(({heading, paragraphs, items}) => (
        <div key={heading} className={styles.section}>
          <h3>{heading}</h3>
          {renderParagraphs(paragraphs)}
          {items.length > 0 && (
            <ul>
              {items.map((item, index) => (
                <li key={index}>{item}</li>
              ))}
            </ul>
          )}
        </div>
      ))}
      <p>{letter.closingLines.join('\n')}</p>
    </article>
  );
}
