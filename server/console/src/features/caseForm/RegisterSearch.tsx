import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {IoHomeOutline} from 'react-icons/io5';
import {api, type Schemas} from '@/api';
import {Badge, Caption, QueryResult, Row, SearchField, Stack} from '@/ui';
import styles from './CaseForm.module.css';

const MATCH_COUNT = 6;

export function RegisterSearch({onSelect}: {onSelect: (property: Schemas['Property']) => void}) {
  const [search, setSearch] = useState('');
  const hasSearch = search.trim() !== '';
  const query = api.useQuery(
    'get',
    '/properties',
    {params: {query: {search, limit: MATCH_COUNT}}},
    {enabled: hasSearch, placeholderData: keepPreviousData},
  );

  function renderMatch(property: Schemas['PropertySummary']) {
    function selectProperty() {
      setSearch('');
      onSelect(property);
    }
    return (
      <button key={property.uprn} type="button" className={styles.match} onClick={selectProperty}>
        <IoHomeOutline size={18} />
        <span className={styles.matchText}>
          {property.address}
          <Caption>UPRN {property.uprn}</Caption>
        </span>
        {property.openCaseCount > 0 && <Badge tone="warning">Open case</Badge>}
      </button>
    );
  }

  return (
    <Stack gap="sm">
      <Row>
        <SearchField label="Search the property register" value={search} onChange={setSearch} />
      </Row>
      {hasSearch && (
        <QueryResult query={query}>
          {({items}) =>
            items.length > 0 ? (
              <div className={styles.matches} role="group" aria-label="Matching properties">
                {items.map(renderMatch)}
              </div>
            ) : (
              <Caption>
                No property in the register matches. Enter the address and UPRN below.
              </Caption>
            )
          }
        </QueryResult>
      )}
    </Stack>
  );
}
