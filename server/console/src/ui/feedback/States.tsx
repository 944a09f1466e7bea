import type {ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {IoAlertCircleOutline, IoCompassOutline, IoRefresh} from 'react-icons/io5';
import {getErrorMessage, hasErrorCode} from '@/api';
import {Button, LinkButton} from '../actions/Button';
import {IconTile} from '../data/Badge';
import type {Tone} from '../tone';
import styles from './States.module.css';

export function LoadingState({rowCount = 4}: {rowCount?: number}) {
  return (
    <div className={styles.skeleton} role="status" aria-label="Loading">
      {Array.from({length: rowCount}, (_, index) => (
        <span key={index} />
      ))}
    </div>
  );
}

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: ReactNode;
  action?: ReactNode;
}

export function EmptyState({icon, tone, title, message, action}: EmptyStateProps) {
  return (
    <div className={styles.emptyState}>
      <IconTile icon={icon} tone={tone} />
      <div>
        <h2>{title}</h2>
        <p>{message}</p>
      </div>
      {action}
    </div>
  );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry: () => unknown}) {
  return (
    <div role="alert">
      <EmptyState
        icon={IoAlertCircleOutline}
        tone="danger"
        title="This could not be loaded"
        message={getErrorMessage(error)}
        action={
          <Button icon={IoRefresh} onClick={() => onRetry()}>
            Try again
          </Button>
        }
      />
    </div>
  );
}

export function NotFoundState() {
  return (
    <EmptyState
      icon={IoCompassOutline}
      tone="neutral"
      title="There is nothing at this address"
      message="The link may be mistyped, or belong to another organisation."
      action={<LinkButton to="/">Go to the overview</LinkButton>}
    />
  );
}

interface QueryResultProps<Data> {
  query: {data: Data | undefined; error: unknown; refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, not-found or error state. */
export function QueryResult<Data>({query, children}: QueryResultProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  // A query's parameters come from the URL, so an invalid one is a mistyped link.
  if (hasErrorCode(query.error, 'not_found', 'validation_failed')) {
    return <NotFoundState />;
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
