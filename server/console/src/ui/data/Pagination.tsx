import {Button} from '../actions/Button';
import {Row} from '../layout/Stack';
import {Caption} from './Caption';
import styles from './Pagination.module.css';
import type {CursorPagination} from './useCursorPagination';

interface PaginationProps {
  pagination: CursorPagination;
  nextCursor: string | null;
}

/** Renders nothing when the list has one page. */
export function Pagination({pagination, nextCursor}: PaginationProps) {
  const {cursor, pageNumber, showNextPage, showPreviousPage} = pagination;
  if (pageNumber === 1 && nextCursor === null) {
    return null;
  }
  // `nextCursor` equals `cursor` while the previous page is still shown as placeholder data.
  const hasNextPage = nextCursor !== null && nextCursor !== cursor;
  return (
    <nav className={styles.pagination} aria-label="Pages">
      <Caption>Page {pageNumber}</Caption>
      <Row>
        <Button size="small" disabled={pageNumber === 1} onClick={showPreviousPage}>
          Previous
        </Button>
        <Button
          size="small"
          disabled={nextCursor === null}
          onClick={hasNextPage ? () => showNextPage(nextCursor) : undefined}>
          Next
        </Button>
      </Row>
    </nav>
  );
}
