import {formatCount, splitAddress} from '@dewmark/domain';
import {IoBriefcase, IoLocation, IoWarning} from 'react-icons/io5';
import {Link} from 'react-router';
import type {Schemas} from '@/api';
import {Badge, Caption, type Column, LinkButton, Table} from '@/ui';

type Property = Schemas['PropertySummary'];

function renderAddress({uprn, address}: Property) {
  const {firstLine, locality} = splitAddress(address);
  return (
    <>
      <Link to={`/properties/${uprn}`}>{firstLine}</Link>
      <Caption>{locality}</Caption>
    </>
  );
}

function renderPin({lat}: Property) {
  return lat === null ? (
    <Badge tone="warning" icon={IoWarning}>
      No pin
    </Badge>
  ) : (
    <Badge icon={IoLocation}>Pinned</Badge>
  );
}

function renderOpenCases({openCaseCount}: Property) {
  return openCaseCount > 0 ? (
    <Badge tone="info" icon={IoBriefcase}>
      {formatCount(openCaseCount, 'open case')}
    </Badge>
  ) : (
    <Caption>None open</Caption>
  );
}

const COLUMNS: Column<Property>[] = [
  {header: 'Address', renderCell: renderAddress},
  {header: 'UPRN', renderCell: property => property.uprn},
  {header: 'Map pin', renderCell: renderPin},
  {header: 'Cases', renderCell: renderOpenCases},
  {
    header: 'Actions',
    isActions: true,
    renderCell: ({uprn, address}) => (
      <LinkButton
        variant="text"
        size="small"
        to={`/cases/new?uprn=${uprn}`}
        aria-label={`New case at ${address}`}>
        New case
      </LinkButton>
    ),
  },
];

export function PropertyTable({properties}: {properties: Property[]}) {
  return (
    <Table label="Properties" columns={COLUMNS} rows={properties} getRowId={({uprn}) => uprn} />
  );
}
