import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {IoAdd, IoKeyOutline, IoOpenOutline} from 'react-icons/io5';
import {api} from '@/api';
import {
  Button,
  Card,
  CopyField,
  EmptyState,
  Grid,
  Pagination,
  QueryResult,
  useCursorPagination,
} from '@/ui';
import {ApiKeyTable} from './ApiKeyTable';
import styles from './Integrations.module.css';
import {NewApiKeyDialog} from './NewApiKeyDialog';

const PAGE_SIZE = 25;

function DeveloperCard() {
  const {origin} = window.location;
  return (
    <Card
      title="For developers"
      description="Send the key as a bearer token with each request."
      actions={
        <a className={styles.externalLink} href="/docs" target="_blank">
          API reference
          <IoOpenOutline size={18} />
        </a>
      }>
      <Grid minColumnWidthPx={280}>
        <CopyField label="API address" value={origin} />
        <CopyField label="OpenAPI document" value={`${origin}/openapi.json`} />
      </Grid>
    </Card>
  );
}

export function ApiKeysTab() {
  const [isCreating, setIsCreating] = useState(false);
  const pagination = useCursorPagination();
  const query = api.useQuery(
    'get',
    '/api-keys',
    {params: {query: {cursor: pagination.cursor, limit: PAGE_SIZE}}},
    {placeholderData: keepPreviousData},
  );

  return (
    <>
      <Card
        title="API keys"
        description="Give each system its own key, with only the permissions that it needs."
        actions={
          <Button variant="primary" icon={IoAdd} onClick={() => setIsCreating(true)}>
            New API key
          </Button>
        }
        isFlush>
        <QueryResult query={query}>
          {({items, nextCursor}) =>
            items.length > 0 ? (
              <>
                <ApiKeyTable apiKeys={items} />
                <Pagination pagination={pagination} nextCursor={nextCursor} />
              </>
            ) : (
              <EmptyState
                icon={IoKeyOutline}
                title="No API keys yet"
                message="Create one so that your housing system can raise cases and collect sealed surveys."
              />
            )
          }
        </QueryResult>
      </Card>
      <DeveloperCard />
      {isCreating && <NewApiKeyDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
